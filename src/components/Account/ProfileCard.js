import {usePreventRemove, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useDispatch, useSelector} from 'react-redux';
import Avatar from 'common/Avatar';
import Banner from 'common/Banner';
import Button from 'common/Button';
import Card from 'common/Card';
import ConfirmDialog from 'common/ConfirmDialog';
import ErrorBanner from 'common/ErrorBanner';
import FormField from 'common/FormField';
import Text from 'common/Text';
import {showToast} from 'common/Toast';
import {useActionForm} from 'hooks/useActionForm';
import {accountErrors, accountText} from 'localization/account';
import {commonText} from 'localization/common';
import {MAX_INITIALS_LENGTH, profileSchema} from 'services/firebase/profile';
import {saveProfile} from 'store/account/thunks';
import {selectIsOnline} from 'store/network/slice';
import {spacing} from 'theme';
import ProfileColorPicker from './ProfileColorPicker';

export default function ProfileCard({user}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const [blockedAction, setBlockedAction] = useState(null);
  const {control, watch, reset, formState, submit, isBusy, error} =
    useActionForm({
      schema: profileSchema,
      defaultValues: {
        displayName: user.displayName,
        initials: user.initials,
        color: user.color,
      },
      onSubmit: async profile => {
        await dispatch(saveProfile(profile));
        reset(profile);
        showToast({text: accountText.profileSaved});
      },
    });
  usePreventRemove(formState.isDirty, ({data}) =>
    setBlockedAction(data.action),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar
          size={64}
          initials={watch('initials')
            .slice(0, MAX_INITIALS_LENGTH)
            .toUpperCase()}
          color={watch('color')}
        />
        <View style={styles.flexible}>
          <Text variant="heading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text isSecondary numberOfLines={1}>
            {user.email}
          </Text>
        </View>
      </View>
      <View style={styles.fields}>
        <FormField
          control={control}
          name="displayName"
          label={accountText.name}
          hint={accountText.nameHint}
          autoCapitalize="words"
          style={styles.flexible}
        />
        <FormField
          control={control}
          name="initials"
          label={accountText.initials}
          autoCapitalize="characters"
          autoCorrect={false}
          style={styles.initials}
        />
      </View>
      <ProfileColorPicker control={control} />
      {!isOnline && (
        <Banner tone="warning" icon={CloudOff} text={commonText.offline} />
      )}
      <ErrorBanner error={error} messages={accountErrors} />
      <Button
        label={accountText.saveProfile}
        isBusy={isBusy}
        isDisabled={!isOnline || !formState.isDirty}
        onPress={submit}
        style={styles.save}
      />
      {blockedAction && (
        <ConfirmDialog
          title={commonText.discardQuestion}
          message={accountText.profileUnsaved}
          confirmLabel={commonText.discard}
          cancelLabel={commonText.keepEditing}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 20, gap: spacing.lg},
  identity: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  flexible: {flex: 1},
  fields: {flexDirection: 'row', gap: spacing.md},
  initials: {width: 88},
  save: {alignSelf: 'flex-start'},
});
