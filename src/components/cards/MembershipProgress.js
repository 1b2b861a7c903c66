import { useTranslation } from 'react-i18next';
import { AppText, Avatar, Caption, Column, ProgressBar, Row } from '../common';

/** The heading is the scheme, or with isHolderFirst the holder and their avatar. */
export const MembershipProgress = ({ membership, isHolderFirst = false }) => {
  const { t } = useTranslation();
  const {
    holderName,
    schemeName,
    passbookNumber,
    instalmentsPaid,
    months,
    status,
  } = membership;
  const [title, name] = isHolderFirst
    ? [holderName, schemeName]
    : [schemeName, holderName];
  const hasStarted = membership.startDate !== null;

  return (
    <Column gap="sm">
      <Row>
        {isHolderFirst && <Avatar name={holderName} />}
        <Column fill>
          <AppText variant={isHolderFirst ? 'heading' : 'body'} weight="bold">
            {title}
          </AppText>
          <Caption>
            {t('common.nameWithPassbook', { name, passbookNumber })}
          </Caption>
        </Column>
        {hasStarted && (
          <AppText
            weight="bold"
            aria-label={t('savings.paidCount', { instalmentsPaid, months })}
          >{`${instalmentsPaid}/${months}`}</AppText>
        )}
      </Row>
      {hasStarted && (
        <ProgressBar
          fraction={status === 'completed' ? 1 : instalmentsPaid / months}
        />
      )}
    </Column>
  );
};
