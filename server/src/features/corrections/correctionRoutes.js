import {
  editMembershipSchema,
  openingBalanceSchema,
  transferMembershipSchema,
} from '@ponthuli/domain/schemas/corrections.js';
import { createChangeHandler } from '../memberships/createChangeHandler.js';
import { correctOpeningBalance } from './correctOpeningBalance.js';
import { editMembership } from './editMembership.js';
import { transferMembership } from './transferMembership.js';

export const registerCorrectionRoutes = ({ router }, context) => {
  const permission = 'membership:write';

  router.patch(
    '/memberships/:id',
    createChangeHandler(context, {
      permission,
      schema: editMembershipSchema,
      applyChange: editMembership,
    }),
  );

  router.put(
    '/memberships/:id/opening-balance',
    createChangeHandler(context, {
      permission,
      schema: openingBalanceSchema,
      applyChange: correctOpeningBalance,
    }),
  );

  router.post(
    '/memberships/:id/transfer',
    createChangeHandler(context, {
      permission,
      schema: transferMembershipSchema,
      applyChange: transferMembership,
    }),
  );
};
