import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { useAppContext } from '@/hooks/app-context';

export function DeleteDataDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { stores } = useAppContext();
  const [status, setStatus] = useState<'confirming' | 'deleting' | 'deleted' | 'failed'>(
    'confirming',
  );

  function deleteData(): void {
    setStatus('deleting');
    stores.deleteAllData().then(
      () => setStatus('deleted'),
      () => setStatus('failed'),
    );
  }

  if (status === 'deleted') {
    return (
      <Dialog title="Your data is deleted" onDismiss={onClose}>
        <AppText>You can start again at any time.</AppText>
        <Button label="Done" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog title="Delete all data?" onDismiss={onClose}>
      <View>
        <AppText variant="strong">We delete, forever</AppText>
        <AppText>
          Your cards, study history, interviews and answers, location, interview date and
          diagnostics.
        </AppText>
      </View>
      <View>
        <AppText variant="strong">We keep</AppText>
        <AppText>
          Your purchase and your test version. A used free interview does not come back.
        </AppText>
      </View>
      {status === 'failed' && (
        <Notice kind="error" message="We could not delete everything. Please try again." />
      )}
      <Button
        label="Delete everything"
        variant="danger"
        isLoading={status === 'deleting'}
        onPress={deleteData}
      />
      <Button
        label="Cancel"
        variant="secondary"
        isDisabled={status === 'deleting'}
        onPress={onClose}
      />
    </Dialog>
  );
}
