import {accountSchema, field} from '@leadline/domain';
import type {z} from 'zod';
import {ruleResolver} from '../../shared/utils';

const userFormSchema = accountSchema.pick({name: true, role: true}).extend({email: field.email});

export type UserValues = z.infer<typeof userFormSchema>;

export const userResolver = ruleResolver<UserValues, UserValues>(userFormSchema);
