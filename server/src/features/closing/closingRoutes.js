import { closeMembershipSchema } from '@ponthuli/domain/schemas/closing.js';
import { reasonInputSchema } from '@ponthuli/domain/schemas/fields.js';
import { createChangeHandler } from '../memberships/createChangeHandler.js';
import { closeMembership } from './closeMembership.js';
import { reopenMembership } from './reopenMembership.js';

export const registerClosingRoutes = ({ router }, context) => {
  router.post(
    '/memberships/:id/close',
    createChangeHandler(context, {
      permission: 'membership:write',
      schema: closeMembershipSchema,
      applyChange: closeMembership,
    }),
  );

  router.post(
    '/memberships/:id/reopen',
    createChangeHandler(context, {
      permission: 'membership:reopen',
      schema: reasonInputSchema,
      applyChange: reopenMembership,
    }),
  );
};
