import {createContext, useContext, useState, type PropsWithChildren} from 'react';
import {i18n} from '../../i18n';
import {
  QuestionDialog,
  type Question,
  type QuestionDialogProps,
  type TextRequest,
} from './QuestionDialog';

interface Dialogs {
  confirm(question: Question): Promise<boolean>;
  /** Gives the trimmed text, or null when cancelled. */
  askText(question: Question & TextRequest): Promise<string | null>;
  inform(notice: Pick<Question, 'title' | 'message' | 'children'>): Promise<void>;
}

const DialogsContext = createContext<Dialogs | null>(null);

/** Shows the requested dialogs one at a time, in order. */
export function DialogProvider({children}: PropsWithChildren) {
  const [[current], setQueue] = useState<{id: number; props: QuestionDialogProps}[]>([]);

  const [dialogs] = useState((): Dialogs => {
    let lastId = 0;
    const enqueueDialog = (question: Omit<QuestionDialogProps, 'onAnswered'>) =>
      new Promise<string | null>(resolve => {
        const id = ++lastId;
        function onAnswered(answer: string | null) {
          setQueue(queue => queue.filter(dialog => dialog.id !== id));
          resolve(answer);
        }
        setQueue(queue => [...queue, {id, props: {...question, onAnswered}}]);
      });

    return {
      confirm: async question => (await enqueueDialog(question)) !== null,
      askText: question => enqueueDialog({...question, input: question}),
      async inform(notice) {
        await enqueueDialog({...notice, confirmLabel: i18n.t('ok'), hideCancel: true});
      },
    };
  });

  return (
    <DialogsContext value={dialogs}>
      {children}
      {current && <QuestionDialog key={current.id} {...current.props} />}
    </DialogsContext>
  );
}

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) {
    throw new Error('useDialogs needs a DialogProvider above it.');
  }
  return dialogs;
}
