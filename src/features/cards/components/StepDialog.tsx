import {formatAmount, type CardApplication} from '@leadline/domain';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, Form, TextField, useToast} from '../../../shared/components';
import {useNames} from '../../../shared/hooks/useNames';
import {joinFacts, showFailure} from '../../../shared/utils';
import {useWorkspace} from '../../../store';
import type {AdminStep} from '../applications';

export interface StepRequest {
  /** The version that the administrator read. */
  application: CardApplication;
  step: AdminStep;
}

interface StepDialogProps extends StepRequest {
  onClosed(): void;
}

interface StepValues {
  last4: string;
  adminNote: string;
}

export function StepDialog({application, step, onClosed}: StepDialogProps) {
  const {t} = useTranslation(['cards', 'common']);
  const {save} = useWorkspace();
  const showToast = useToast();
  const getUserName = useNames();
  const [isOpen, setIsOpen] = useState(true);
  const form = useForm<StepValues>({defaultValues: {last4: '', adminNote: ''}});
  const closeDialog = () => setIsOpen(false);

  async function saveStep(values: StepValues) {
    const {id, version} = application;
    try {
      await save('card-applications', {...values, id, version, status: step});
    } catch (error) {
      showFailure(form, error);
      return;
    }
    showToast(t(`steps.${step}.done`));
    closeDialog();
  }

  return (
    <Dialog
      isOpen={isOpen}
      title={t(`steps.${step}.title`)}
      message={joinFacts(
        getUserName(application.userId),
        t(`types.${application.type}`),
        t('list.limit', {amount: formatAmount(application.requestedLimit)}),
      )}
      onCancel={closeDialog}
      onOpened={step === 'issued' ? () => form.setFocus('last4') : undefined}
      onClosed={onClosed}
      actions={
        <>
          <Button variant="outline" label={t('common:cancel')} onPress={closeDialog} />
          <Button
            variant={step === 'rejected' ? 'destructive' : 'primary'}
            label={t(`steps.${step}.confirm`)}
            onPress={() => form.handleSubmit(saveStep)()}
          />
        </>
      }>
      <Form control={form.control}>
        {step === 'issued' && (
          <TextField control={form.control} name="last4" kind="digits" label={t('fields.last4')} />
        )}
        <TextField
          optional
          control={form.control}
          name="adminNote"
          kind="multiline"
          label={t('fields.adminNote')}
        />
      </Form>
    </Dialog>
  );
}
