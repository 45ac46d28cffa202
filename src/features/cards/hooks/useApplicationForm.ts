import {
  CARD_TYPES,
  cardApplicationInput,
  formatAmount,
  readAmount,
  type CardApplication,
  type CardType,
  type InputOf,
} from '@leadline/domain';
import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useLeaveGuard, useToast} from '../../../shared/components';
import {useDevice} from '../../../shared/hooks/useDevice';
import {useFormDraft} from '../../../shared/hooks/useFormDraft';
import {useRefusalErrors} from '../../../shared/hooks/useRefusalErrors';
import {useAppNavigation} from '../../../shared/navigation';
import {ruleResolver, showFailure} from '../../../shared/utils';
import {useAccount, useRecord, useWorkspace} from '../../../store';
import {useCountedApplications} from './useCountedApplications';

interface FormValues {
  type: CardType;
  requestedLimit: string;
  vehicleReg: string;
  projectId: string;
  justification: string;
}

type FormOutput = InputOf<'card-applications'>;

const validateFields = ruleResolver<FormValues, FormOutput>(cardApplicationInput, {
  requestedLimit: values => readAmount(values.requestedLimit),
});

/** `vehicleReg` is hidden for a credit card, so its value must not fail validation. */
const resolver: typeof validateFields = (values, context, options) => {
  const vehicleReg = values.type === 'petrol' ? values.vehicleReg : '';
  return validateFields({...values, vehicleReg}, context, options);
};

/** The form for a new application, or for editing `application` as it was when the form opened. */
export function useApplicationForm(application?: CardApplication) {
  const {t} = useTranslation('cards');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {save} = useWorkspace();
  const {crypto} = useDevice();
  const account = useAccount();
  const [id] = useState(() => application?.id ?? crypto.randomId());
  const project = useRecord('projects', application?.projectId);

  const openApplications = useCountedApplications();
  const findOpenApplication = (type: CardType) =>
    openApplications.find(
      other => other.userId === account.id && other.type === type && other.id !== id,
    );
  const availableType = CARD_TYPES.find(type => !findOpenApplication(type)) ?? 'credit';

  const form = useForm({
    defaultValues: {
      type: application?.type ?? availableType,
      requestedLimit: application ? formatAmount(application.requestedLimit) : '',
      vehicleReg: application?.vehicleReg ?? '',
      justification: application?.justification ?? '',
      // A project that the user has left is not among the options, and the server refuses it.
      projectId: project?.id ?? '',
    },
    resolver,
  });
  const selectedType = useWatch({control: form.control, name: 'type'});
  const draft = useFormDraft(`card-applications/${application?.id ?? 'new'}`, form, {
    version: application?.version,
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty, draft.drop);
  useRefusalErrors(form, 'card-applications', id);

  async function saveApplication(fields: FormOutput) {
    try {
      await save('card-applications', {
        ...fields,
        id,
        userId: account.id,
        version: draft.getBaseVersion(),
      });
    } catch (error) {
      showFailure(form, error);
      return;
    }
    await draft.drop();
    showToast(t(application ? 'form.saved' : 'form.submitted'));
    leaveScreen(() => navigation.goBack());
  }

  return {
    control: form.control,
    selectedType,
    blockingApplication: findOpenApplication(selectedType),
    wasRestored: draft.wasRestored,
    submitForm: () => form.handleSubmit(saveApplication)(),
  };
}
