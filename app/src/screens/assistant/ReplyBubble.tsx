import { classifyMessage } from '@farol/core/assistant';
import type { ChatResponse } from '@farol/core/chat';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  EmergencyButton,
  SourceList,
} from '../../components/common';
import { PhoneLineGroup } from '../../components/firstAid/PhoneLineGroup';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ChatMessage } from '../../stores/chatStore';
import { spacing } from '../../theme';
import { AnswerText } from './AnswerText';
import { ReplyLink } from './ReplyLink';

function ServerReply({ response }: { response: ChatResponse }): ReactElement {
  const {
    answer,
    emergency,
    refusalReason,
    sourceIds,
    fetchTimes,
    references,
  } = response;
  const links = response.links.map((link, index) => (
    <ReplyLink key={index} link={link} />
  ));
  return (
    <>
      <Card style={styles.bubble}>
        {emergency && <EmergencyButton />}
        {emergency && links}
        <AnswerText text={answer} />
        {!emergency && links}
        {sourceIds.length + references.length > 0 && (
          <SourceList
            sourceIds={sourceIds}
            references={references}
            fetchTimes={fetchTimes}
          />
        )}
      </Card>
      {refusalReason !== null && <PhoneLineGroup hasHealthLine />}
    </>
  );
}

/** Needs no server, so 112 appears at once: offline, on a timeout and over the quota. */
function OnDeviceReply({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  const { emergencyStatus, isEmergency, topicLinks } = useMemo(
    () => classifyMessage(text),
    [text],
  );
  const notice = t(
    emergencyStatus === 'recognised'
      ? 'assistant.emergencyNotice'
      : 'assistant.conditionalEmergencyNotice',
  );
  useAnnouncement(isEmergency ? notice : null);
  if (!isEmergency && topicLinks.length === 0) {
    return null;
  }
  return (
    <Card style={styles.bubble}>
      {isEmergency && <EmergencyButton />}
      {topicLinks.map(topicLink => (
        <ReplyLink
          key={topicLink.topicId}
          link={{ type: 'topic', ...topicLink }}
        />
      ))}
      {isEmergency && <AppText>{notice}</AppText>}
    </Card>
  );
}

export function ReplyBubble({
  message,
}: {
  message: ChatMessage;
}): ReactElement {
  return message.response ? (
    <ServerReply response={message.response} />
  ) : (
    <OnDeviceReply text={message.text} />
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.md,
    marginRight: spacing.base,
    borderTopLeftRadius: spacing.xs,
  },
});
