import Avatar from 'common/Avatar';
import Skeleton from 'common/Skeleton';
import {radii} from 'theme';
import {useProfile} from './useProfile';

export default function MemberAvatar({userId, size}) {
  const profile = useProfile(userId);
  return profile ? (
    <Avatar
      initials={profile.initials}
      color={profile.color}
      label={profile.displayName}
      size={size}
    />
  ) : (
    <Skeleton width={size} height={size} style={{borderRadius: radii.round}} />
  );
}
