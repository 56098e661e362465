import { useState, type ComponentProps, type ReactElement } from 'react';
import { Button } from '~/components/Button';
import { ExportDrawingDialog } from './ExportDrawingDialog';

type ExportDrawingButtonProps = Pick<
  ComponentProps<typeof Button>,
  'icon' | 'size' | 'isDisabled' | 'className'
>;

export function ExportDrawingButton(props: ExportDrawingButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Export drawing" variant="primary" onPress={() => setIsOpen(true)} {...props} />
      {isOpen && <ExportDrawingDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
