import { useTranslation } from 'react-i18next';
import { getPaidFraction } from '../../features/savings/membershipState';
import { AppText, Avatar, Caption, Column, ProgressBar, Row } from '../common';

/** The heading is the scheme, or with isHolderFirst the holder and their avatar. */
export const MembershipProgress = ({ membership, isHolderFirst = false }) => {
  const { t } = useTranslation();
  const { holderName, schemeName, passbookNumber, instalmentsPaid, months } =
    membership;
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
          <Row gap="sm" spread>
            <Caption>
              {t('common.nameWithPassbook', { name, passbookNumber })}
            </Caption>
            {hasStarted && (
              <AppText
                weight="bold"
                aria-label={t('savings.paidCount', { instalmentsPaid, months })}
              >{`${instalmentsPaid}/${months}`}</AppText>
            )}
          </Row>
        </Column>
      </Row>
      {hasStarted && <ProgressBar fraction={getPaidFraction(membership)} />}
    </Column>
  );
};
