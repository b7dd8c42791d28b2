import {addDays} from 'date-fns/addDays';
import {endOfDay} from 'date-fns/endOfDay';
import Radio from 'lucide-react-native/icons/radio';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import Button from 'common/Button';
import Card from 'common/Card';
import ErrorBanner from 'common/ErrorBanner';
import FormField from 'common/FormField';
import SectionLabel from 'common/SectionLabel';
import Text from 'common/Text';
import {useActionForm} from 'hooks/useActionForm';
import {useLayout} from 'hooks/useLayout';
import {useServices} from 'hooks/useServices';
import {sessionErrors, sessionsText} from 'localization/sessions';
import {createId} from 'services/createId';
import {startSession} from 'store/sessions/thunks';
import {spacing, tones} from 'theme';
import DocumentChoices from './DocumentChoices';
import PermissionSwitches from './PermissionSwitches';
import ProjectMenu from './ProjectMenu';
import {setupSchema} from './setupSchema';

const DEFAULT_DURATION_DAYS = 7;
const DEFAULT_PERMISSIONS = {
  markup: true,
  save: true,
  print: true,
  addDocuments: false,
};

function FieldError({controller}) {
  const {error} = controller.fieldState;
  return error ? (
    <Text role="alert" variant="caption" color={tones.error.text}>
      {error.message}
    </Text>
  ) : null;
}

/** Calls `onStarted({id, name})` with the new session. */
export default function SetupForm({projects, onStarted}) {
  const dispatch = useDispatch();
  const {DatePicker} = useServices();
  const {isLandscape} = useLayout();
  const [{requestId, newProjectId}] = useState(() => ({
    requestId: createId(),
    newProjectId: createId(),
  }));

  const form = useActionForm({
    schema: setupSchema,
    defaultValues: {
      name: '',
      endDate: addDays(new Date(), DEFAULT_DURATION_DAYS),
      projectId: projects[0]?.id ?? newProjectId,
      documentIds: [],
      defaultPermissions: DEFAULT_PERMISSIONS,
    },
    async onSubmit({endDate, projectId, ...settings}) {
      const project = projects.find(({id}) => id === projectId);
      const id = await dispatch(
        startSession({
          ...settings,
          requestId,
          endsAt: endOfDay(endDate).getTime(),
          project: project ?? {id: newProjectId, name: settings.name},
          isNewProject: !project,
        }),
      );
      onStarted({id, name: settings.name});
    },
  });
  const {control} = form;
  const endDate = useController({control, name: 'endDate'});
  const projectId = useController({control, name: 'projectId'});
  const documentIds = useController({control, name: 'documentIds'});
  const permissions = useController({control, name: 'defaultPermissions'});

  function changeProject(id) {
    projectId.field.onChange(id);
    form.resetField('documentIds');
  }

  return (
    <>
      <View style={[styles.stack, isLandscape && styles.columns]}>
        <View style={[styles.stack, isLandscape && styles.column]}>
          <Card title={sessionsText.details}>
            <FormField
              control={control}
              name="name"
              label={sessionsText.name}
              placeholder={sessionsText.namePlaceholder}
            />
            <View style={styles.field}>
              <SectionLabel>{sessionsText.endDate}</SectionLabel>
              <DatePicker
                label={sessionsText.endDate}
                value={endDate.field.value}
                onChange={endDate.field.onChange}
              />
              <FieldError controller={endDate} />
            </View>
          </Card>
          <Card title={sessionsText.defaultPermissions}>
            <PermissionSwitches
              permissions={permissions.field.value}
              onChange={change =>
                permissions.field.onChange({
                  ...permissions.field.value,
                  ...change,
                })
              }
            />
          </Card>
        </View>
        <Card
          title={sessionsText.documents}
          style={isLandscape && styles.column}>
          <View style={styles.field}>
            <SectionLabel>{sessionsText.project}</SectionLabel>
            <ProjectMenu
              projects={projects}
              newProjectId={newProjectId}
              value={projectId.field.value}
              onChange={changeProject}
            />
          </View>
          <FieldError controller={documentIds} />
          <DocumentChoices
            projectId={projectId.field.value}
            selectedIds={documentIds.field.value}
            localDescription={sessionsText.joinsProject}
            onChange={documentIds.field.onChange}
          />
        </Card>
      </View>
      <ErrorBanner error={form.error} messages={sessionErrors} />
      <Button
        isLarge
        icon={Radio}
        label={sessionsText.start}
        isBusy={form.isBusy}
        onPress={form.submit}
        style={isLandscape && styles.submit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.lg},
  columns: {flexDirection: 'row'},
  column: {flex: 1},
  field: {gap: spacing.xs},
  submit: {alignSelf: 'flex-end', minWidth: 220},
});
