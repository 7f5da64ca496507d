import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '~/components/Screen';
import { Button } from '~/components/ui/button';
import { Note } from '~/components/ui/note';
import { StatusMessage } from '~/components/ui/status-message';
import { Text } from '~/components/ui/text';
import { useConfirmation } from '~/components/ui/use-confirmation';
import { parseUploadDestination, type DestinationErrors } from '~/lib/export/upload-destination';
import type { ScreenProps } from '~/navigation/routes';
import { useUploadStore } from '~/stores/store-hooks';
import type { UploadDestination } from '~/types/export';
import { DestinationFields } from './components/DestinationFields';

const EMPTY_FORM: UploadDestination = {
  url: '',
  accessKey: '',
  authScheme: 'bearer',
  authName: '',
};

export function UploadLinkScreen({ navigation }: ScreenProps<'UploadLink'>): ReactElement {
  const destination = useUploadStore((state) => state.destination);
  const saveDestination = useUploadStore((state) => state.saveDestination);
  const [form, setForm] = useState(destination ?? EMPTY_FORM);
  const [errors, setErrors] = useState<DestinationErrors>({});
  const [status, setStatus] = useState<'unchanged' | 'changed' | 'saving' | 'saved' | 'failed'>(
    'unchanged',
  );
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  usePreventRemove(status === 'changed' || status === 'failed', ({ data }) => {
    Keyboard.dismiss();
    requestConfirmation({
      title: 'Discard your changes?',
      description: 'The link and key that you typed haven’t been saved.',
      confirmLabel: 'Discard',
      dismissLabel: 'Keep editing',
      onConfirm: () => navigation.dispatch(data.action),
    });
  });

  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [status, navigation]);

  function handleChange(changes: Partial<UploadDestination>): void {
    setForm({ ...form, ...changes });
    setStatus('changed');
  }

  function storeDestination(nextDestination: UploadDestination | null): void {
    setStatus('saving');
    saveDestination(nextDestination).then(
      () => setStatus('saved'),
      () => setStatus('failed'),
    );
  }

  function handleSave(): void {
    const result = parseUploadDestination(form);
    setErrors(result.errors);
    if (result.destination) storeDestination(result.destination);
  }

  return (
    <Screen
      title="Upload link"
      footer={
        <>
          {status === 'failed' && (
            <StatusMessage
              tone="destructive"
              message="Couldn’t save to this phone’s secure storage. Try again."
            />
          )}
          <Button
            size="large"
            label={status === 'saving' ? 'Saving…' : 'Save link'}
            disabled={status === 'saving'}
            onPress={handleSave}
          />
        </>
      }
    >
      <Text>
        When you tap Upload on a workout, its FIT file and a short summary are sent to this link.
      </Text>
      <DestinationFields form={form} errors={errors} onChange={handleChange} />
      <Note>The link and the key are kept in this phone’s secure storage.</Note>
      {destination && (
        <Button
          variant="destructive"
          label="Remove link and key"
          onPress={() => storeDestination(null)}
        />
      )}
      {confirmationDialog}
    </Screen>
  );
}
