import {StyleSheet, View} from 'react-native';
import FileDown from 'lucide-react-native/icons/file-down';
import {useDispatch, useSelector} from 'react-redux';
import Banner from 'common/Banner';
import Button from 'common/Button';
import Card from 'common/Card';
import ErrorBanner from 'common/ErrorBanner';
import IconTile from 'common/IconTile';
import ProgressBar from 'common/ProgressBar';
import Text from 'common/Text';
import {showErrorToast} from 'common/Toast';
import {commonText} from 'localization/common';
import {documentsText, importErrors} from 'localization/documents';
import {selectImportJobs} from 'store/imports/slice';
import {dismissImports, retryImport} from 'store/imports/thunks';
import {spacing} from 'theme';
import ImportPasswordForm from './ImportPasswordForm';

const MAX_VISIBLE_FAILURES = 3;
const RETRYABLE_ERROR_CODES = [
  'storageFull',
  'workerUnavailable',
  'workerFailed',
];

function ImportProgress({jobs, onCancel}) {
  const job = jobs.find(({status}) => status === 'importing') ?? jobs[0];
  const label = documentsText.importing(job.file.name);
  return (
    <Card style={styles.progress}>
      <IconTile icon={FileDown} />
      <View style={styles.progressBody}>
        <Text variant="label" numberOfLines={1}>
          {label}
        </Text>
        <ProgressBar label={label} progress={job.progress} />
        {jobs.length > 1 && (
          <Text variant="caption" isSecondary>
            {documentsText.waitingCount(jobs.length - 1)}
          </Text>
        )}
      </View>
      <Button
        variant="secondary"
        label={commonText.cancel}
        aria-label={documentsText.cancelImport}
        onPress={onCancel}
      />
    </Card>
  );
}

/** The first file that needs a password, on top to stay clear of the keyboard; the running import; each failure. */
export default function ImportStatus() {
  const dispatch = useDispatch();
  const jobs = useSelector(selectImportJobs);
  const activeJobs = jobs.filter(
    ({status}) => status === 'waiting' || status === 'importing',
  );
  const failedJobs = jobs.filter(({status}) => status === 'failed');
  const lockedJob = jobs.find(({status}) => status === 'needsPassword');
  const dismissJobs = dismissedJobs =>
    dispatch(dismissImports(dismissedJobs.map(job => job.id))).catch(
      showErrorToast,
    );

  const getRetryAction = job =>
    job.file.path && RETRYABLE_ERROR_CODES.includes(job.error.code)
      ? {label: commonText.retry, onPress: () => dispatch(retryImport(job.id))}
      : undefined;

  return (
    <>
      {lockedJob && (
        <ImportPasswordForm
          key={lockedJob.id}
          job={lockedJob}
          onSkip={() => dismissJobs([lockedJob])}
        />
      )}
      {activeJobs.length > 0 && (
        <ImportProgress
          jobs={activeJobs}
          onCancel={() => dismissJobs(activeJobs)}
        />
      )}
      {failedJobs.slice(0, MAX_VISIBLE_FAILURES).map(job => (
        <ErrorBanner
          key={job.id}
          title={job.file.name}
          error={job.error}
          messages={importErrors}
          action={getRetryAction(job)}
          onDismiss={() => dismissJobs([job])}
        />
      ))}
      {failedJobs.length > MAX_VISIBLE_FAILURES && (
        <Banner
          tone="error"
          text={documentsText.moreFailures(
            failedJobs.length - MAX_VISIBLE_FAILURES,
          )}
          action={{
            label: documentsText.dismissAll,
            onPress: () => dismissJobs(failedJobs),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: {flexDirection: 'row', alignItems: 'center', padding: spacing.md},
  progressBody: {flex: 1, gap: spacing.xs},
});
