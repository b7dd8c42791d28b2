import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import FilePen from 'lucide-react-native/icons/file-pen';
import Layers from 'lucide-react-native/icons/layers';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Checkbox from 'common/Checkbox';
import PageChooser from 'common/PageChooser';
import {resolveChosenPages} from 'common/PageChooser/pageChoice';
import {exportText} from 'localization/export';
import {selectDocumentAccess} from 'store/documents/access';
import {selectDocument} from 'store/documents/selectors';
import {selectExportSummary} from 'store/export/selectors';
import {createPdfExport} from 'store/export/thunks';
import {selectStructure} from 'store/records/selectors';
import ExportDialog from './ExportDialog';
import FormatOptions from './FormatOptions';
import ProtectionNotice from './ProtectionNotice';
import {createShareSchema} from './shareForm';

// The attachment limit of most email services.
const LARGE_EXPORT_BYTES = 25e6;

/** What the PDF forbids is shown with the reason; what a session host forbids is hidden. */
function listFormats({canSave, canPrint}, permissions) {
  const formats = [
    canSave && {value: 'editable', icon: FilePen},
    canSave && {
      value: 'flattened',
      icon: Layers,
      unavailableReason: permissions.canModify
        ? null
        : exportText.changesForbidden,
    },
    (canPrint || !permissions.canPrint) && {
      value: 'print',
      icon: Printer,
      unavailableReason: canPrint ? null : exportText.printingForbidden,
    },
  ];
  return formats
    .filter(Boolean)
    .map(format => ({...format, ...exportText.formats[format.value]}));
}

export default function ShareDialog({documentId, onClose}) {
  const dispatch = useDispatch();
  const {name} = useSelector(state => selectDocument(state, documentId));
  const structure = useSelector(state => selectStructure(state, documentId));
  const access = useSelector(state => selectDocumentAccess(state, documentId));
  const currentPageId = useSelector(state => state.viewer.pageId);
  const {pages, permissions} = structure;
  const formats = listFormats(access, permissions);

  const {control, handleSubmit, setValue} = useForm({
    defaultValues: {
      format: formats[0].value,
      pageScope: 'all',
      pageRange: '',
      omitVideos: false,
    },
    resolver: zodResolver(createShareSchema(pages)),
  });
  const values = useWatch({control});
  const format =
    formats.find(({value}) => value === values.format) ?? formats[0];
  const isPrint = format.value === 'print';
  const canChoosePages = pages.length > 1 && (isPrint || permissions.canModify);
  const {pageIds} = resolveChosenPages(values, pages, currentPageId);
  const {sizeBytes, videoSizeBytes, hasMarkups} = useSelector(
    state => selectExportSummary(state, documentId, pageIds),
    shallowEqual,
  );
  const canOmitVideos =
    format.value === 'editable' &&
    videoSizeBytes > 0 &&
    sizeBytes > LARGE_EXPORT_BYTES;

  function chooseFormat(value) {
    setValue('format', value);
    if (!permissions.canModify) {
      setValue('pageScope', 'all');
    }
  }

  function createFile({omitVideos}, taskOptions) {
    return dispatch(
      createPdfExport(documentId, {
        format: format.value,
        pageIds,
        omitVideos: canOmitVideos && omitVideos,
        ...taskOptions,
      }),
    );
  }

  return (
    <ExportDialog
      title={access.canSave ? exportText.share : exportText.print}
      subtitle={name}
      format={format}
      submitButton={
        isPrint
          ? {icon: Printer, label: exportText.print}
          : {icon: Share, label: exportText.share}
      }
      handleSubmit={handleSubmit}
      createFile={createFile}
      onClose={onClose}>
      <FormatOptions
        options={formats}
        value={format.value}
        onChange={chooseFormat}
      />
      {canChoosePages && (
        <PageChooser control={control} pageCount={pages.length} />
      )}
      {canOmitVideos && (
        <Checkbox
          label={exportText.omitVideos}
          description={exportText.omitVideosDescription(
            sizeBytes,
            sizeBytes - videoSizeBytes,
          )}
          value={values.omitVideos}
          onChange={value => setValue('omitVideos', value)}
        />
      )}
      {!isPrint && (
        <ProtectionNotice
          structure={structure}
          isRewritten={
            format.value === 'flattened' || pageIds?.length < pages.length
          }
          hasMarkups={hasMarkups}
        />
      )}
    </ExportDialog>
  );
}
