import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '~/components/Button';
import { useDocument, useSession } from '~/features/editor/session/hooks';
import { showErrorToast } from '~/lib/toast';
import { publishOption } from './revision-actions';

export function PublishButton({ optionId }: { optionId: string }): ReactElement {
  const session = useSession();
  const optionName = useDocument((document) => document.options.get(optionId)?.name ?? '');
  const { mutate, isPending } = useMutation({
    mutationFn: () => publishOption(session, optionId),
    onError: showErrorToast,
  });
  return (
    <Button
      label={`Publish ${optionName}`}
      icon="tray-arrow-up"
      variant="primary"
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}
