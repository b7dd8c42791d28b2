import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {z} from 'zod';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import Banner from 'common/Banner';
import FormField from 'common/FormField';
import SectionLabel from 'common/SectionLabel';
import SegmentedControl from 'common/SegmentedControl';
import {exportText} from 'localization/export';
import {selectDocumentAccess} from 'store/documents/access';
import {
  createCsvExport,
  createReportExport,
  MAX_REPORT_ITEM_COUNT,
} from 'store/export/listExports';
import {selectStructure} from 'store/records/selectors';
import {spacing} from 'theme';
import ExportDialog from './ExportDialog';
import FormatOptions from './FormatOptions';

const MAX_TITLE_LENGTH = 80;

const reportSchema = z.object({
  format: z.enum(['report', 'csv']),
  title: z
    .string()
    .trim()
    .transform(title => title || exportText.defaultReportTitle),
  paperSize: z.enum(['letter', 'a4']),
});

const PAPER_SIZE_OPTIONS = Object.entries(exportText.paperSizes).map(
  ([value, label]) => ({value, label}),
);

const PASSWORD_NOTICES = {
  report: {tone: 'neutral', text: exportText.reportPasswordKept},
  csv: {tone: 'warning', text: exportText.csvHasNoPassword},
};

function getReportUnavailableReason(permissions, canPrint, rowCount) {
  if (!permissions.canPrint) {
    return exportText.printingForbidden;
  }
  if (!canPrint) {
    return exportText.printingNotPermitted;
  }
  return rowCount > MAX_REPORT_ITEM_COUNT
    ? exportText.tooManyReportItems(MAX_REPORT_ITEM_COUNT)
    : null;
}

export default function ReportDialog({documentId, rows, columns, onClose}) {
  const dispatch = useDispatch();
  const {permissions, requiresPassword} = useSelector(state =>
    selectStructure(state, documentId),
  );
  const {canPrint} = useSelector(state =>
    selectDocumentAccess(state, documentId),
  );
  const unavailableReason = getReportUnavailableReason(
    permissions,
    canPrint,
    rows.length,
  );
  const formats = [
    {value: 'report', icon: Images, unavailableReason},
    {value: 'csv', icon: Table},
  ].map(format => ({...format, ...exportText.reportFormats[format.value]}));

  const {control, handleSubmit, setValue} = useForm({
    defaultValues: {
      format: unavailableReason ? 'csv' : 'report',
      title: exportText.defaultReportTitle,
      paperSize: 'letter',
    },
    resolver: zodResolver(reportSchema),
  });
  const values = useWatch({control});

  function createFile({format, title, paperSize}, taskOptions) {
    return dispatch(
      format === 'csv'
        ? createCsvExport(documentId, {rows, columns})
        : createReportExport(documentId, {
            rows,
            columns,
            title,
            paperSize,
            ...taskOptions,
          }),
    );
  }

  return (
    <ExportDialog
      title={exportText.report}
      subtitle={exportText.reportSubtitle(rows.length)}
      format={formats.find(({value}) => value === values.format)}
      submitButton={{icon: Share, label: exportText.share}}
      handleSubmit={handleSubmit}
      createFile={createFile}
      onClose={onClose}>
      <FormatOptions
        options={formats}
        value={values.format}
        onChange={value => setValue('format', value)}
      />
      {values.format === 'report' && (
        <>
          <FormField
            control={control}
            name="title"
            label={exportText.reportTitle}
            maxLength={MAX_TITLE_LENGTH}
          />
          <View style={styles.section}>
            <SectionLabel>{exportText.paperSize}</SectionLabel>
            <SegmentedControl
              label={exportText.paperSize}
              options={PAPER_SIZE_OPTIONS}
              value={values.paperSize}
              onChange={value => setValue('paperSize', value)}
            />
          </View>
        </>
      )}
      {requiresPassword && (
        <Banner icon={Lock} {...PASSWORD_NOTICES[values.format]} />
      )}
    </ExportDialog>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
});
