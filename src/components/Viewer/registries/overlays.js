import MeasureDialogs from 'components/Measure/MeasureDialogs';
import MeasureOverlay from 'components/Measure/MeasureOverlay';
import MediaDialogs from 'components/Media/MediaDialogs';
import SheetMediaHost from 'components/Media/SheetMediaHost';
import FollowOverlay from 'components/SessionPanel/FollowOverlay';
import SessionOfflineNotice from 'components/SessionPanel/SessionOfflineNotice';
import Thumbnails from 'components/Thumbnails';
import ToolDraftDialog from 'components/ToolCollection/ToolDraftDialog';
import ToolOptionsBar from 'components/ToolOptions';
import PageNavigator from '../PageNavigator';
import PasteBar from '../PasteBar';
import ReadOnlyNotice from '../ReadOnlyNotice';
import StylusBar from '../StylusBar';

/** Components that position themselves over the uncovered part of the sheet. Each receives `{documentId}`. */
export const OVERLAYS = {
  MeasureDialogs,
  MediaDialogs,
  PageNavigator,
  ReadOnlyNotice,
  SessionOfflineNotice,
  Thumbnails,
  ToolDraftDialog,
  ToolOptionsBar,
};

/** The same, but mounted for each page inside Sheet, so that they can call `useSheet`. */
export const SHEET_OVERLAYS = {
  FollowOverlay,
  MeasureOverlay,
  PasteBar,
  SheetMediaHost,
  StylusBar,
};
