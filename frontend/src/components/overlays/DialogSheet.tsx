import { useState, type ReactNode } from 'react';
import { closeDialog, type Dialog, type DialogAnswer } from '../../store/dialogs';
import { ConfirmationContent } from './ConfirmationContent';
import { MenuContent } from './MenuContent';
import { SheetFrame } from './SheetFrame';

/** Shows `dialog`, and delivers the member's first answer after the closing animation. */
export function DialogSheet({ dialog }: { dialog: Dialog }): ReactNode {
  const [answer, setAnswer] = useState<DialogAnswer>();
  const recordAnswer = (newAnswer: DialogAnswer): void =>
    setAnswer((firstAnswer) => firstAnswer ?? newAnswer);
  return (
    <SheetFrame
      isVisible={answer === undefined}
      onClose={() => recordAnswer(false)}
      onHidden={() => closeDialog(answer)}
    >
      {dialog.kind === 'menu' ? (
        <MenuContent menu={dialog.menu} onSelect={recordAnswer} />
      ) : (
        <ConfirmationContent confirmation={dialog.confirmation} onAnswer={recordAnswer} />
      )}
    </SheetFrame>
  );
}
