import type {Device, FileUri} from '../../../services/device';
import type {SignedCopy, Workspace} from '../../../store';
import {printTimesheet} from '../document';

export interface PdfServices {
  device: Device;
  workspace: Workspace;
}

/** Loads the signature images and prints to a temporary file, which the caller must discard. */
export async function printSignedCopy(
  {device, workspace}: PdfServices,
  {sheet, signatures}: SignedCopy,
): Promise<FileUri> {
  const drawnSignatures = await Promise.all(
    signatures.map(async signature => {
      const imageUri = await workspace.openFile(signature.imageKey);
      return {...signature, pngBase64: await device.files.readBase64(imageUri)};
    }),
  );
  return printTimesheet(device, {sheet, signatures: drawnSignatures});
}
