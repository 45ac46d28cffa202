import {signatureInput, type SignatureRole, type Timesheet} from '@leadline/domain';
import {useRef, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import type {Drawing, SignatureCanvasHandle} from '../../../services/device';
import {useDevice} from '../../../shared/hooks/useDevice';
import {failureText, ruleResolver} from '../../../shared/utils';
import {useWorkspace} from '../../../store';
import {scheduleFinalPdf} from '../pdf/finalPdf';
import {hasOnlyDots} from './drawing';

const signerSchema = signatureInput.pick({signerName: true, signerTitle: true});

type Signer = z.infer<typeof signerSchema>;

interface SignerValues {
  signerName: string;
  signerTitle: string;
}

export interface SignatureFormOptions {
  /** The content that the signer read. Saving fails if the stored timesheet differs from it. */
  sheet: Timesheet;
  role: SignatureRole;
  initialSigner: SignerValues;
  onSigned(): void;
}

export function useSignatureForm({sheet, role, initialSigner, onSigned}: SignatureFormOptions) {
  const {t} = useTranslation('timesheets');
  const {files, crypto} = useDevice();
  const workspace = useWorkspace();
  const padRef = useRef<SignatureCanvasHandle>(null);
  const [padError, setPadError] = useState<string>();
  const {control, handleSubmit} = useForm({
    defaultValues: initialSigner,
    resolver: ruleResolver<SignerValues, Signer>(signerSchema),
  });

  async function saveSignature(signer: Signer, drawing: Drawing) {
    const id = crypto.randomId();
    const imageUri = await files.writeTemporary(drawing.pngBase64, 'base64', 'png');
    const imageKey = await workspace.keepFile(imageUri, 'png');
    if (role === 'customer') {
      await scheduleFinalPdf(workspace, sheet.id, id);
    }
    await workspace.save('signatures', {
      ...signer,
      id,
      role,
      imageKey,
      timesheetId: sheet.id,
      contentHash: sheet.contentHash,
      revision: sheet.revision,
    });
  }

  const acceptSignature = handleSubmit(async signer => {
    try {
      const drawing = await padRef.current?.read();
      if (!drawing || hasOnlyDots(drawing)) {
        setPadError(t(drawing ? 'signing.drawingErrors.tooSmall' : 'signing.drawingErrors.empty'));
        return;
      }
      await saveSignature(signer, drawing);
      onSigned();
    } catch (error) {
      setPadError(failureText(error));
    }
  });

  const clearPadError = () => setPadError(undefined);

  function clearPad() {
    padRef.current?.clear();
    clearPadError();
  }

  return {control, padRef, padError, acceptSignature, clearPad, clearPadError};
}
