import Building from 'lucide-react-native/icons/building-2';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Button from 'common/Button';
import EmptyState from 'common/EmptyState';
import {calculateColumnCount, calculateColumnWidth} from 'common/gridLayout';
import PromptDialog from 'common/PromptDialog';
import Screen from 'common/Screen';
import {projectErrors, projectsText} from 'localization/projects';
import {ROUTES} from 'navigation/routes';
import {createId} from 'services/createId';
import {selectIsConnected} from 'store/cloud/watchConnection';
import {selectProjects, selectProjectsState} from 'store/projects/selectors';
import {createProject} from 'store/projects/thunks';
import {spacing} from 'theme';
import LoadingRows from './LoadingRows';
import OfflineState from './OfflineState';
import ProjectCard from './ProjectCard';

const MIN_CARD_WIDTH = 300;
const GAP = spacing.lg;

function ProjectGrid({projects, onOpen}) {
  const [width, setWidth] = useState(0);
  const columnCount = calculateColumnCount(width, MIN_CARD_WIDTH, GAP);
  const cardWidth = Math.floor(calculateColumnWidth(width, columnCount, GAP));

  return (
    <View
      style={styles.grid}
      onLayout={({nativeEvent: {layout}}) => setWidth(layout.width || width)}>
      {width > 0 &&
        projects.map(project => (
          <ProjectCard
            key={project.id}
            project={project}
            width={cardWidth}
            onOpen={() => onOpen(project.id)}
          />
        ))}
    </View>
  );
}

export default function Projects({navigation}) {
  const dispatch = useDispatch();
  const isConnected = useSelector(selectIsConnected);
  const projects = useSelector(selectProjects);
  const hasFailed = useSelector(state => selectProjectsState(state).hasFailed);
  const [newProjectId, setNewProjectId] = useState(null);
  const newProjectAction = {
    label: projectsText.newProject,
    icon: Plus,
    onPress: () => setNewProjectId(createId()),
  };

  function renderContent() {
    if (!isConnected) {
      return <OfflineState />;
    }
    if (hasFailed) {
      return (
        <EmptyState
          icon={Building}
          tone="error"
          title={projectsText.failedTitle}
          message={projectsText.failedMessage}
        />
      );
    }
    if (!projects) {
      return <LoadingRows />;
    }
    if (projects.length === 0) {
      return (
        <EmptyState
          icon={Building}
          title={projectsText.emptyTitle}
          message={projectsText.emptyMessage}
          action={newProjectAction}
        />
      );
    }
    return (
      <ProjectGrid
        projects={projects}
        onOpen={projectId => navigation.navigate(ROUTES.project, {projectId})}
      />
    );
  }

  return (
    <Screen
      title={projectsText.title}
      actions={
        isConnected && projects?.length > 0 && <Button {...newProjectAction} />
      }>
      {renderContent()}
      {newProjectId && (
        <PromptDialog
          title={projectsText.newProject}
          label={projectsText.projectName}
          submitLabel={projectsText.create}
          errorMessages={projectErrors}
          onSubmit={name => dispatch(createProject(newProjectId, name))}
          onClose={() => setNewProjectId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
});
