import intersection from 'lodash/intersection';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {selectUnloadedProjects, useAppSelector, useWorkspace} from '../../../store';
import {Spacing} from '../../../theme';
import {useLoaded} from '../../hooks/useLoaded';
import {failureText} from '../../utils';
import {Button} from '../ui/Button';
import {Callout} from '../ui/Callout';
import {Note} from '../ui/Note';
import {Row} from '../ui/Stack';

const MIN_NOTE_WIDTH = 180;

interface OldProjectsNoteProps {
  /** The projects that the screen's rows and totals include. Must be memoised. */
  projectIds: readonly string[];
  /** Fetches their records on mount instead of on request. */
  autoLoad?: boolean;
}

/** Reports those of `projectIds` whose archived records are not cached, and fetches them. */
export function OldProjectsNote({projectIds, autoLoad}: OldProjectsNoteProps) {
  const {t} = useTranslation('app');
  const {loadOldProjects} = useWorkspace();
  const {fontScale} = useWindowDimensions();
  const unloadedProjects = useAppSelector(selectUnloadedProjects);
  const unloadedCount = intersection(
    unloadedProjects.map(({id}) => id),
    projectIds,
  ).length;
  const [requestedIds, setRequestedIds] = useState<readonly string[]>();
  const shouldLoad = unloadedCount > 0 && (autoLoad || requestedIds === projectIds);
  const {error, retry} = useLoaded(
    useCallback(
      () => loadOldProjects(shouldLoad ? projectIds : []),
      [loadOldProjects, projectIds, shouldLoad],
    ),
  );
  if (unloadedCount === 0) {
    return null;
  }
  if (shouldLoad && !error) {
    return <Callout icon="cloud-download-outline" text={t('oldProjects.loading')} />;
  }

  function requestLoad() {
    setRequestedIds(projectIds);
    retry();
  }

  const missingText = t('oldProjects.missing', {count: unloadedCount});
  const loadAction = {label: t('oldProjects.load'), onPress: requestLoad};
  if (error) {
    return (
      <Callout
        tone="waiting"
        icon="archive-outline"
        text={`${missingText} ${failureText(error)}`}
        action={loadAction}
      />
    );
  }
  return (
    <Row wrap gap="none" style={styles.row}>
      <View style={[styles.note, {flexBasis: MIN_NOTE_WIDTH * fontScale}]}>
        <Note text={missingText} />
      </View>
      <Button variant="quiet" {...loadAction} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {justifyContent: 'flex-end', marginRight: -Spacing.md, marginVertical: -Spacing.xs},
  note: {flexGrow: 1, maxWidth: '100%'},
});
