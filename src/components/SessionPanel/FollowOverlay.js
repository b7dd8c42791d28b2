import Eye from 'lucide-react-native/icons/eye';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useDispatch, useSelector} from 'react-redux';
import Icon from 'common/Icon';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {useViewportListener} from 'components/Viewer/camera/useViewportListener';
import {useSheet} from 'components/Viewer/Sheet/SheetContext';
import {useLatestCallback} from 'hooks/useLatestCallback';
import {sessionsText} from 'localization/sessions';
import {
  createViewportPublisher,
  showFollowedViewport,
  stopFollowing,
} from 'store/sessions/follow';
import {
  selectAttendee,
  selectIsPublishingViewport,
  selectLive,
} from 'store/sessions/selectors';
import {colors, radii, shadows, sizes, spacing} from 'theme';

function ViewportPublisher({documentId}) {
  const dispatch = useDispatch();
  const {camera} = useSheet();
  const sessionId = useSelector(state => selectLive(state).sessionId);
  const publisherRef = useRef(null);

  useEffect(() => {
    const publisher = dispatch(createViewportPublisher(sessionId));
    publisherRef.current = publisher;
    return publisher.stop;
  }, [dispatch, sessionId]);

  useViewportListener(camera, viewport =>
    publisherRef.current?.push({
      fileId: documentId,
      pageId: camera.page.id,
      ...viewport,
    }),
  );
  return null;
}

function FollowFrame({leader}) {
  const dispatch = useDispatch();
  const {camera} = useSheet();
  const {isUserDriven} = camera.live;
  const stop = useLatestCallback(() => dispatch(stopFollowing()));

  const hasTool = useSelector(state => state.viewer.tool !== null);

  useEffect(() => {
    dispatch(showFollowedViewport());
  }, [dispatch, camera.visibleSize]);

  // The flag is still set from the user's last pan.
  useEffect(() => isUserDriven.set(false), [isUserDriven]);
  useAnimatedReaction(
    () => isUserDriven.get(),
    (isPanning, wasPanning) => {
      if (isPanning && wasPanning === false) {
        scheduleOnRN(stop);
      }
    },
  );

  return (
    <View
      style={[
        styles.frame,
        hasTool && styles.belowToolOptions,
        camera.visibleSize,
        {borderColor: leader.color},
      ]}>
      <Touchable
        aria-label={sessionsText.stopFollowing}
        onPress={stop}
        style={[styles.pill, {backgroundColor: leader.color}]}>
        <Icon icon={Eye} size={18} color={colors.textInverse} />
        <Text
          variant="label"
          color={colors.textInverse}
          numberOfLines={1}
          style={styles.name}>
          {sessionsText.following(leader.displayName)}
        </Text>
        <View style={styles.divider} />
        <Text variant="label" color={colors.textInverse}>
          {sessionsText.stop}
        </Text>
      </Touchable>
    </View>
  );
}

/** Publishes the viewport while someone follows the user, and frames the sheet while the user follows someone. */
export default function FollowOverlay({documentId}) {
  const isPublishing = useSelector(selectIsPublishingViewport);
  const leader = useSelector(state =>
    selectAttendee(state, selectLive(state).followingId),
  );
  return (
    <>
      {isPublishing && <ViewportPublisher documentId={documentId} />}
      {leader && <FollowFrame leader={leader} />}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    alignItems: 'center',
    padding: spacing.md,
    borderWidth: 3,
    pointerEvents: 'box-none',
  },
  // The tool options take the top, so the pill moves to just above the page control.
  belowToolOptions: {justifyContent: 'flex-end', paddingBottom: 68},
  pill: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    ...shadows.floating,
  },
  name: {flexShrink: 1},
  divider: {
    width: 1,
    height: 16,
    opacity: 0.6,
    backgroundColor: colors.textInverse,
  },
});
