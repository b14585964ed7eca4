import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDraft } from '../../store';
import Scanner from '../reader/Scanner';
import ListChanges from './ListChanges';
import NotAdded from './NotAdded';
import { onFrame, onRead } from './onRead';
import Verdicts from './Verdicts';
import Waiting from './Waiting';

/** The scanner, which each verdict washes in its colour, and the news below it. */
export default function Reader() {
  const { t } = useTranslation();
  const needsParent = useDraft(draft => draft.finishObstacle === 'no_parent');
  const canType = useDraft(draft => draft.event?.config.manualEntryAllowed);
  const isAsking = useDraft(draft => draft.prompt !== null);
  const [showsNews, setShowsNews] = useState(false);
  return (
    <>
      <View style={styles.scanner}>
        <Scanner
          keepAwake
          caption={needsParent ? t('scan.aimAtParent') : t('scanner.aim')}
          fallback={canType ? t('scanner.typeInstead') : t('scanner.blocked')}
          behindDialog={isAsking || showsNews}
          onRead={onRead}
          onFrame={onFrame}
        />
        <Verdicts />
      </View>
      <Waiting />
      <ListChanges onOpen={setShowsNews} />
      <NotAdded onOpen={setShowsNews} />
    </>
  );
}

// An enlarged viewfinder gives way, rather than push Finish off the screen.
const styles = StyleSheet.create({
  scanner: { flexShrink: 1, overflow: 'hidden' },
});
