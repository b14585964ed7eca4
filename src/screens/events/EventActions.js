import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Footer from '../../components/layout/Footer';
import { useEvents } from '../../store';
import { showToast } from '../../utils/toast';
import Question from '../page/Question';
import useAction from '../page/useAction';
import { draftLoss } from './draftLoss';
import useOpenEvent from './useOpenEvent';

/** Delete and Edit for a draft, Retry and Edit for a failed event, and nothing for the rest. */
export default function EventActions({ event }) {
  const { id, status, editable, docNumber } = event;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const [open, opening] = useOpenEvent();
  const [retry, retrying] = useAction(() => useEvents.getState().retry(id));
  const [deleteDraft] = useAction(async () => {
    setAsking(false);
    await useEvents.getState().deleteDraft(id);
    showToast('success', t('event.deleted'), { text: docNumber });
    navigation.goBack();
  });
  const edit = editable && {
    label: t('event.edit'),
    busy: opening,
    onPress: () => open(id),
  };

  if (status === 'failed') {
    return (
      <Footer
        left={{ label: t('event.retry'), busy: retrying, onPress: retry }}
        right={edit}
      />
    );
  }
  return status === 'draft' ? (
    <Footer
      left={{
        kind: 'danger',
        label: t('event.delete'),
        onPress: () => setAsking(true),
      }}
      right={edit}
    >
      {asking && (
        <Question
          tone="danger"
          title={t('event.deleteTitle')}
          text={draftLoss(t, event)}
          confirm={{
            kind: 'danger',
            label: t('event.deleteYes'),
            onPress: deleteDraft,
          }}
          onCancel={() => setAsking(false)}
        />
      )}
    </Footer>
  ) : null;
}
