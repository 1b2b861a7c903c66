import { useTranslation } from 'react-i18next';
import { colors } from '../../constants';
import { AppText, Avatar, Column, ProgressBar, Row } from '../common';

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
          <AppText variant="caption" color={colors.textSecondary}>
            {t('common.nameWithPassbook', { name, passbookNumber })}
          </AppText>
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
