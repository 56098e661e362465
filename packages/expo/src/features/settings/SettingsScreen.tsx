import { useMutation } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Avatar } from '~/components/Avatar';
import { ListRow } from '~/components/ListRow';
import { NameDialog } from '~/components/NameDialog';
import { Text } from '~/components/Text';
import { UnitsControl } from '~/components/UnitsControl';
import { updateAccount } from '~/lib/account';
import { getMemberColor } from '~/lib/members';
import { showErrorToast } from '~/lib/toast';
import { useAccount } from '~/store/auth-store';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { LinkedProviders } from './LinkedProviders';
import { SettingsGroup } from './SettingsGroup';
import { SignOutDialog } from './SignOutDialog';

export function SettingsScreen(): ReactElement {
  const account = useAccount();
  const [openDialog, setOpenDialog] = useState<'displayName' | 'signOut' | 'deleteAccount' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1 }}>
      <ScrollView role="main" contentContainerClassName="items-center px-gutter pb-8 pt-3 lg:pt-8">
        <View className="w-full max-w-xl gap-6">
          <Text role="heading" variant="title" className="pt-1">
            Settings
          </Text>
          <Profile />
          <SettingsGroup title="Preferences">
            <ListRow
              icon="account-outline"
              title="Display name"
              value={account.displayName}
              hasChevron
              onPress={() => setOpenDialog('displayName')}
            />
            <UnitsRow />
          </SettingsGroup>
          <LinkedProviders />
          <SettingsGroup title="Account">
            <ListRow icon="logout" title="Sign out" onPress={() => setOpenDialog('signOut')} />
            <ListRow
              icon="trash-can-outline"
              title="Delete account"
              isDanger
              onPress={() => setOpenDialog('deleteAccount')}
            />
          </SettingsGroup>
          <Text variant="caption" className="text-center">
            Basswood {Constants.expoConfig?.version}
          </Text>
        </View>
      </ScrollView>

      {openDialog === 'displayName' && (
        <NameDialog
          title="Change display name"
          initialName={account.displayName}
          onSubmit={(displayName) => updateAccount({ displayName })}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {openDialog === 'deleteAccount' && <DeleteAccountDialog onClose={closeDialog} />}
    </SafeAreaView>
  );
}

function Profile(): ReactElement {
  const { displayName, email } = useAccount();
  return (
    <View className="flex-row items-center gap-3">
      <Avatar displayName={displayName} color={getMemberColor(0)} size={60} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {displayName}
        </Text>
        {email !== null && (
          <Text tone="muted" numberOfLines={1}>
            {email}
          </Text>
        )}
      </View>
    </View>
  );
}

function UnitsRow(): ReactElement {
  const account = useAccount();
  const update = useMutation({ mutationFn: updateAccount, onError: showErrorToast });
  const pendingUnits = update.isPending ? update.variables.defaultUnits : undefined;
  return (
    <ListRow
      icon="ruler"
      title="Units"
      subtitle="For new scenes"
      trailing={
        <UnitsControl
          value={pendingUnits ?? account.defaultUnits}
          onChange={(defaultUnits) => update.mutate({ defaultUnits })}
        />
      }
    />
  );
}
