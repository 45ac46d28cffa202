/**
 * The status that each caller gets, written from the product's rules and not from the code.
 *
 *   ano  anonymous               col  an assigned engineer
 *   non  role none               own  the engineer who owns the record
 *   dea  a deactivated manager   man  a manager
 *   out  an unassigned engineer  adm  an unassigned administrator
 */
// prettier-ignore
export const ACCESS = [
  //                                                                    ano  non  dea  out  col  own  man  adm
  ['GET /health',                         '',                           200, 200, 200, 200, 200, 200, 200, 200],
  ['POST /auth/login',                    '',                           401, 200, 401, 200, 200, 200, 200, 200],
  ['POST /auth/refresh',                  '',                           401, 200, 401, 200, 200, 200, 200, 200],
  ['POST /auth/logout',                   '',                           401, 204, 401, 204, 204, 204, 204, 204],
  ['POST /auth/password',                 '',                           401, 204, 401, 204, 204, 204, 204, 204],
  ['GET /me',                             '',                           401, 200, 401, 200, 200, 200, 200, 200],
  ['GET /activity',                       '',                           401, 403, 401, 403, 403, 403, 403, 200],
  ['POST /batch',                         '',                           401, 200, 401, 200, 200, 200, 200, 200],

  ['POST /media',                         '',                           401, 403, 401, 200, 200, 200, 200, 200],
  ['GET /media/{key}',                    'on no record',               401, 403, 401, 404, 404, 200, 404, 404],
  ['GET /media/{key}',                    'a receipt',                  401, 403, 401, 404, 404, 200, 200, 200],
  ['GET /media/{key}',                    'a thumbnail',                401, 403, 401, 404, 404, 200, 200, 200],
  ['GET /media/{key}',                    'a signature',                401, 403, 401, 404, 200, 200, 200, 200],
  ['GET /media/{key}',                    'a final PDF',                401, 403, 401, 404, 200, 200, 200, 200],
  ['GET /media/{key}',                    'a superseded PDF',           401, 403, 401, 404, 200, 200, 200, 200],

  //                                                                    ano  non  dea  out  col  own  man  adm
  ['GET /users',                          '',                           401, 200, 401, 200, 200, 200, 200, 200],
  ['GET /users/{id}/history',             '',                           401, 404, 401, 200, 200, 200, 200, 200],
  ['PUT /users/{id}',                     'create',                     401, 403, 401, 403, 403, 403, 403, 200],
  ['PUT /users/{id}',                     'deactivate',                 401, 404, 401, 403, 403, 403, 403, 200],
  ['PUT /users/{id}',                     'make oneself admin',         401, 403, 401, 403, 403, 403, 403, 200],
  ['DELETE /users/{id}',                  '',                           401, 403, 401, 403, 403, 403, 403, 403],
  ['POST /users/{id}/password-reset',     '',                           401, 403, 401, 403, 403, 403, 403, 200],

  ['GET /projects',                       '',                           401, 403, 401, 200, 200, 200, 200, 200],
  ['GET /projects/{id}/history',          '',                           401, 403, 401, 404, 200, 200, 200, 200],
  ['PUT /projects/{id}',                  'create',                     401, 403, 401, 403, 403, 403, 200, 403],
  ['PUT /projects/{id}',                  'assign oneself',             401, 403, 401, 404, 403, 403, 200, 403],
  ['PUT /projects/{id}',                  'lose a conflict',            401, 403, 401, 404, 403, 403, 409, 403],
  ['DELETE /projects/{id}',               '',                           401, 403, 401, 403, 403, 403, 403, 403],

  ['GET /status-changes',                 '',                           401, 403, 401, 200, 200, 200, 200, 200],
  ['GET /status-changes/{id}/history',    '',                           401, 403, 401, 404, 200, 200, 200, 200],
  ['PUT /status-changes/{id}',            'create',                     401, 403, 401, 403, 403, 403, 403, 403],
  ['PUT /status-changes/{id}',            'edit',                       401, 403, 401, 403, 403, 403, 403, 403],
  ['DELETE /status-changes/{id}',         '',                           401, 403, 401, 403, 403, 403, 403, 403],

  //                                                                    ano  non  dea  out  col  own  man  adm
  ['GET /reports',                        '',                           401, 403, 401, 200, 200, 200, 200, 200],
  ['GET /reports/{id}/history',           'a draft',                    401, 403, 401, 404, 404, 200, 200, 200],
  ['GET /reports/{id}/history',           'submitted',                  401, 403, 401, 404, 200, 200, 200, 200],
  ['PUT /reports/{id}',                   'create',                     401, 403, 401, 403, 200, 200, 200, 403],
  ['PUT /reports/{id}',                   'create as the owner',        401, 403, 401, 403, 403, 200, 403, 403],
  ['PUT /reports/{id}',                   'edit a draft',               401, 403, 401, 404, 404, 200, 403, 403],
  ['PUT /reports/{id}',                   'take a draft over',          401, 403, 401, 404, 404, 200, 403, 403],
  ['PUT /reports/{id}',                   'give a draft away',          401, 403, 401, 404, 404, 403, 403, 403],
  ['PUT /reports/{id}',                   'lose a conflict',            401, 403, 401, 404, 404, 409, 403, 403],
  ['PUT /reports/{id}',                   'edit once submitted',        401, 403, 401, 404, 403, 409, 403, 403],
  ['PUT /reports/{id}',                   'reopen',                     401, 403, 401, 404, 403, 403, 200, 403],
  ['DELETE /reports/{id}',                'a draft',                    401, 403, 401, 404, 404, 204, 403, 403],
  ['DELETE /reports/{id}',                'submitted',                  401, 403, 401, 404, 403, 409, 403, 403],

  //                                                                    ano  non  dea  out  col  own  man  adm
  ['GET /expenses',                       '',                           401, 403, 401, 200, 200, 200, 200, 200],
  ['GET /expenses/{id}/history',          'submitted',                  401, 403, 401, 404, 404, 200, 200, 200],
  ['PUT /expenses/{id}',                  'create',                     401, 403, 401, 403, 200, 200, 200, 403],
  ['PUT /expenses/{id}',                  'create as the owner',        401, 403, 401, 403, 403, 200, 403, 403],
  ['PUT /expenses/{id}',                  'create approved',            401, 403, 401, 403, 403, 403, 403, 403],
  ['PUT /expenses/{id}',                  'edit a draft',               401, 403, 401, 404, 404, 200, 403, 403],
  ['PUT /expenses/{id}',                  'lose a conflict',            401, 403, 401, 404, 404, 409, 403, 403],
  ['PUT /expenses/{id}',                  'approve',                    401, 403, 401, 404, 404, 403, 200, 403],
  ['PUT /expenses/{id}',                  'reject',                     401, 403, 401, 404, 404, 403, 200, 403],
  ['PUT /expenses/{id}',                  'approve a draft',            401, 403, 401, 404, 404, 403, 409, 403],
  ['PUT /expenses/{id}',                  'approve as another',         401, 403, 401, 404, 404, 403, 403, 403],
  ['PUT /expenses/{id}',                  'approve the manager’s',      401, 403, 401, 404, 404, 404, 403, 200],
  ['DELETE /expenses/{id}',               'a draft',                    401, 403, 401, 404, 404, 204, 403, 403],
  ['DELETE /expenses/{id}',               'submitted',                  401, 403, 401, 404, 404, 409, 403, 403],

  //                                                                    ano  non  dea  out  col  own  man  adm
  ['GET /card-applications',              '',                           401, 403, 401, 200, 200, 200, 200, 200],
  ['GET /card-applications/{id}/history', '',                           401, 403, 401, 404, 404, 200, 404, 200],
  ['PUT /card-applications/{id}',         'create',                     401, 403, 401, 200, 200, 200, 200, 200],
  ['PUT /card-applications/{id}',         'create as the owner',        401, 403, 401, 403, 403, 200, 403, 403],
  ['PUT /card-applications/{id}',         'create issued',              401, 403, 401, 403, 403, 403, 403, 403],
  ['PUT /card-applications/{id}',         'process',                    401, 403, 401, 404, 404, 403, 404, 200],
  ['PUT /card-applications/{id}',         'cancel',                     401, 403, 401, 404, 404, 200, 404, 403],
  ['DELETE /card-applications/{id}',      '',                           401, 403, 401, 403, 403, 403, 403, 403],

  //                                                                    ano  non  dea  out  col  own  man  adm
  ['GET /timesheets',                     '',                           401, 403, 401, 200, 200, 200, 200, 200],
  ['GET /timesheets/{id}/history',        'prepared',                   401, 403, 401, 404, 200, 200, 200, 200],
  ['PUT /timesheets/{id}',                'create',                     401, 403, 401, 403, 200, 200, 200, 403],
  ['PUT /timesheets/{id}',                'create as the owner',        401, 403, 401, 403, 403, 200, 403, 403],
  ['PUT /timesheets/{id}',                'edit a draft',               401, 403, 401, 404, 403, 200, 200, 403],
  ['PUT /timesheets/{id}',                'give a draft away',          401, 403, 401, 404, 403, 403, 403, 403],
  ['PUT /timesheets/{id}',                'edit once signed',           401, 403, 401, 404, 403, 409, 409, 403],
  ['PUT /timesheets/{id}',                'edit and clear',             401, 403, 401, 404, 403, 200, 200, 403],
  ['PUT /timesheets/{id}',                'return',                     401, 403, 401, 404, 403, 403, 200, 403],
  ['PUT /timesheets/{id}',                'void',                       401, 403, 401, 404, 403, 403, 200, 403],
  ['PUT /timesheets/{id}',                'attach the PDF',             401, 403, 401, 404, 200, 200, 200, 403],
  ['DELETE /timesheets/{id}',             'a draft',                    401, 403, 401, 404, 403, 204, 403, 403],
  ['DELETE /timesheets/{id}',             'prepared',                   401, 403, 401, 404, 403, 409, 403, 403],

  //                                                                    ano  non  dea  out  col  own  man  adm
  ['GET /signatures',                     '',                           401, 403, 401, 200, 200, 200, 200, 200],
  ['GET /signatures/{id}/history',        '',                           401, 403, 401, 404, 200, 200, 200, 200],
  ['PUT /signatures/{id}',                'prepare',                    401, 403, 401, 404, 403, 200, 403, 403],
  ['PUT /signatures/{id}',                'approve',                    401, 403, 401, 404, 403, 403, 200, 403],
  ['PUT /signatures/{id}',                'approve as another',         401, 403, 401, 404, 403, 403, 403, 403],
  ['PUT /signatures/{id}',                'take the customer’s',        401, 403, 401, 404, 200, 200, 200, 403],
  ['PUT /signatures/{id}',                'take it again',              401, 403, 401, 404, 409, 409, 409, 403],
  ['PUT /signatures/{id}',                'edit',                       401, 403, 401, 404, 403, 403, 403, 403],
  ['DELETE /signatures/{id}',             '',                           401, 403, 401, 403, 403, 403, 403, 403],

  ['GET /deletion-requests',              '',                           401, 200, 401, 200, 200, 200, 200, 200],
  ['GET /deletion-requests/{id}/history', '',                           401, 404, 401, 404, 404, 200, 404, 200],
  ['PUT /deletion-requests/{id}',         'ask after the owner has',    401, 200, 401, 200, 200, 409, 200, 200],
  ['PUT /deletion-requests/{id}',         'ask for another',            401, 403, 401, 403, 403, 403, 403, 403],
  ['PUT /deletion-requests/{id}',         'create done',                401, 403, 401, 403, 403, 403, 403, 403],
  ['PUT /deletion-requests/{id}',         'complete',                   401, 404, 401, 404, 404, 403, 404, 200],
  ['DELETE /deletion-requests/{id}',      '',                           401, 403, 401, 403, 403, 403, 403, 403],
];
