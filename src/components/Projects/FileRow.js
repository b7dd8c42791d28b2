import {useNavigation} from '@react-navigation/native';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {memo, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Badge from 'common/Badge';
import Card from 'common/Card';
import Icon from 'common/Icon';
import Menu from 'common/Menu';
import ProgressBar from 'common/ProgressBar';
import Text from 'common/Text';
import Touchable from 'common/Touchable';
import {getMenuItems} from 'components/Documents/entryActions';
import {useLayout} from 'hooks/useLayout';
import {useServices} from 'hooks/useServices';
import {formatFileSize} from 'localization/format';
import {projectsText} from 'localization/projects';
import {ROUTES} from 'navigation/routes';
import {selectDocument} from 'store/documents/selectors';
import {selectTransferProgress} from 'store/projects/selectors';
import {releaseLock} from 'store/projects/thunks';
import {addProjectDocument, downloadFile} from 'store/projectSync/downloadFile';
import {getFileStatus, isCheckedOut} from 'store/projectSync/status';
import {colors, radii, sizes, spacing} from 'theme';
import CheckoutButton from './CheckoutButton';
import {ProjectConfirmDialog} from './dialogs/DocumentDialogs';
import {PROJECT_DOCUMENT_ACTIONS} from './documentActions';
import {getStatusBadge} from './statusBadges';
import {useDownloadAction} from './useDownloadAction';

function Thumbnail({path, width}) {
  const {fileSystem} = useServices();
  return (
    <View style={[styles.thumbnail, {width}]}>
      {path ? (
        <Image
          source={{uri: fileSystem.getFileUri(path)}}
          resizeMode="cover"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={FileText} color={colors.textSecondary} />
      )}
    </View>
  );
}

function FileRow({projectId, file, canReleaseLocks}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const {isPhone, isPortrait, isLandscape} = useLayout();
  const document = useSelector(state => selectDocument(state, file.id));
  const progress = useSelector(state => selectTransferProgress(state, file.id));
  const {run, passwordDialog} = useDownloadAction(file.name);
  const [dialog, setDialog] = useState(null);
  const [fileToRelease, setFileToRelease] = useState(null);
  const source = {projectId, fileId: file.id};
  const badge = <Badge {...getStatusBadge(getFileStatus(file, document))} />;
  const checkoutButton = (
    <CheckoutButton documentId={file.id} file={file} projectId={projectId} />
  );

  async function openFile(password) {
    await dispatch(addProjectDocument({...source, password}));
    if (navigation.isFocused()) {
      navigation.navigate(ROUTES.viewer, {documentId: file.id});
    }
  }

  const menuItems = [
    ...(document
      ? getMenuItems(PROJECT_DOCUMENT_ACTIONS, document, setDialog)
      : []),
    !document && {
      label: projectsText.download,
      icon: CloudDownload,
      onPress: () =>
        run(password => dispatch(downloadFile({...source, password}))),
    },
    canReleaseLocks &&
      file.lock?.kind === 'checkout' &&
      !isCheckedOut(document) && {
        label: projectsText.releaseLock,
        icon: LockOpen,
        isDestructive: true,
        onPress: () => setFileToRelease(file),
      },
  ].filter(Boolean);

  return (
    <Card isPadded={false} role="group" aria-label={file.name}>
      <View style={styles.row}>
        <Touchable
          aria-label={projectsText.open(file.name)}
          onPress={() => run(openFile)}
          style={styles.content}>
          <Thumbnail path={document?.thumbnailPath} width={isPhone ? 44 : 72} />
          <View style={styles.titles}>
            <Text variant="label" weight="semibold" numberOfLines={2}>
              {file.name}
            </Text>
            <Text variant="caption" isSecondary>
              {projectsText.fileSummary({
                version: file.version,
                sheetCount: file.pageIds.length,
                size: formatFileSize(file.sizeBytes),
              })}
            </Text>
            {isPortrait && <View style={styles.stackedBadge}>{badge}</View>}
          </View>
          {isLandscape && <View style={styles.inlineBadge}>{badge}</View>}
        </Touchable>
        {!isPhone && <View style={styles.action}>{checkoutButton}</View>}
        <View style={styles.menu}>
          {menuItems.length > 0 && (
            <Menu
              label={projectsText.actionsFor(file.name)}
              items={menuItems}
            />
          )}
        </View>
      </View>
      {isPhone && (
        <View style={styles.phoneFooter}>
          <View style={styles.phoneBadge}>{badge}</View>
          {checkoutButton}
        </View>
      )}
      {progress !== undefined && (
        <ProgressBar
          progress={progress}
          label={projectsText.transfer(file.name)}
        />
      )}
      {dialog && (
        <dialog.Dialog entry={dialog.entry} onClose={() => setDialog(null)} />
      )}
      {fileToRelease && (
        <ProjectConfirmDialog
          title={projectsText.releaseLockTitle(fileToRelease.lock.holderName)}
          message={projectsText.releaseLockMessage}
          confirmLabel={projectsText.releaseLock}
          isDestructive
          createThunk={() => releaseLock(projectId, fileToRelease)}
          onClose={() => setFileToRelease(null)}
        />
      )}
      {passwordDialog}
    </Card>
  );
}

export default memo(FileRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  thumbnail: {
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.badge,
    backgroundColor: colors.background,
  },
  titles: {flex: 1},
  stackedBadge: {alignItems: 'flex-start', marginTop: spacing.xs},
  inlineBadge: {maxWidth: 220},
  action: {minWidth: 136},
  phoneFooter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
  phoneBadge: {flex: 1, alignItems: 'flex-start'},
  menu: {width: sizes.touchTarget},
});
