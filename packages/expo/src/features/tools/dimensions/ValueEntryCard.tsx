import type { Dimension } from '@basswood/core/tools';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, View, type TextInputKeyPressEvent } from 'react-native';
import { ErrorText } from '~/components/ErrorText';
import { IconButton } from '~/components/IconButton';
import { InputWell } from '~/components/InputWell';
import { RaisedFrame } from '~/components/RaisedFrame';
import { Text } from '~/components/Text';
import { useSession, useUnits } from '~/features/editor/session/hooks';
import { useToolController } from '../hooks';
import { getValueEntryStore } from './value-entry-store';

interface ValueEntryCardProps {
  dimension: Dimension;
  typedText?: string;
}

/** The field that a dimension pill opens. Enter sets the value, and Tab also goes on to the next dimension. */
export function ValueEntryCard({ dimension, typedText }: ValueEntryCardProps): ReactElement {
  const session = useSession();
  const controller = useToolController();
  const units = useUnits();
  const entryStore = getValueEntryStore(session);
  const [text, setText] = useState(typedText ?? dimension.text);
  const [error, setError] = useState<string>();

  function closeCard(): void {
    entryStore.setState(null, true);
  }

  // The field belongs to one gesture or selection, and must not carry its text over to the next.
  useEffect(() => {
    const { isBusy } = controller.getFeedback();
    const { selection } = session.store.getState();
    return controller.subscribe(() => {
      const feedback = controller.getFeedback();
      const isSameSubject = feedback.isBusy === isBusy && session.store.getState().selection === selection;
      if (!isSameSubject || !feedback.dimensions.some(({ id }) => id === dimension.id))
        entryStore.setState(null, true);
    });
  }, [controller, session, entryStore, dimension.id]);

  function submitText(): boolean {
    const result = controller.enterValue(dimension.id, text);
    if (result.ok) closeCard();
    else setError(result.reason);
    return result.ok;
  }

  function submitAndAdvance(): void {
    if (!submitText()) return;
    const ids = controller.getFeedback().dimensions.map(({ id }) => id);
    if (ids.length > 1)
      entryStore.setState({ dimensionId: ids[(ids.indexOf(dimension.id) + 1) % ids.length] }, true);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key === 'Escape') closeCard();
    if (event.nativeEvent.key !== 'Tab') return;
    event.preventDefault();
    submitAndAdvance();
  }

  return (
    <RaisedFrame className="w-full gap-1 rounded-card py-2 pl-3 pr-1">
      <Text variant="label">{dimension.label}</Text>
      <View className="flex-row items-center">
        <InputWell
          aria-label={`Type the ${dimension.label.toLowerCase()}`}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            setError(undefined);
          }}
          onSubmitEditing={submitText}
          onKeyPress={handleKeyPress}
          autoFocus
          selectTextOnFocus={typedText === undefined}
          blurOnSubmit={false}
          isInvalid={error !== undefined}
          // Android's numeric keypad has no foot or inch marks.
          keyboardType={Platform.select({
            ios: 'numbers-and-punctuation',
            android: units === 'm' ? 'numeric' : 'default',
          })}
          enterKeyHint="done"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          className="mr-1 min-h-touch flex-1 px-2"
        />
        <IconButton icon="check" label="Set" variant="flat" onPress={submitText} />
        <IconButton icon="close" label="Keep the value" variant="flat" tone="muted" onPress={closeCard} />
      </View>
      <ErrorText message={error} />
    </RaisedFrame>
  );
}
