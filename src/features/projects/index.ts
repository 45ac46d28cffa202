import {ProjectEditorScreen} from './screens/ProjectEditorScreen';
import {ProjectScreen} from './screens/ProjectScreen';
import {ProjectsScreen} from './screens/ProjectsScreen';

export {useCountedProjects} from './hooks/useCountedProjects';

export const projectScreens = {
  Projects: ProjectsScreen,
  Project: ProjectScreen,
  ProjectEditor: ProjectEditorScreen,
};
