import { registerAuditRoutes } from './features/audit/auditRoutes.js';
import { registerAuthRoutes } from './features/auth/authRoutes.js';
import { registerBillRoutes } from './features/bills/billRoutes.js';
import { registerBroadcastRoutes } from './features/broadcasts/broadcastRoutes.js';
import { registerClosingRoutes } from './features/closing/closingRoutes.js';
import { registerCorrectionRoutes } from './features/corrections/correctionRoutes.js';
import { registerCustomerRoutes } from './features/customers/customerRoutes.js';
import { registerDashboardRoutes } from './features/dashboard/dashboardRoutes.js';
import { registerDeletionRoutes } from './features/deletion/deletionRoutes.js';
import { registerDesignRoutes } from './features/designs/designRoutes.js';
import { registerEnrolmentRoutes } from './features/enrolment/enrolmentRoutes.js';
import { registerExportRoutes } from './features/exports/exportRoutes.js';
import { registerGoldRateRoutes } from './features/goldRates/goldRateRoutes.js';
import { registerHealthRoutes } from './features/health/healthRoutes.js';
import { registerHomeRoutes } from './features/home/homeRoutes.js';
import { registerImageRoutes } from './features/images/imageRoutes.js';
import { registerImportRoutes } from './features/imports/importRoutes.js';
import { registerMembershipRoutes } from './features/memberships/membershipRoutes.js';
import { registerNotificationRoutes } from './features/notifications/notificationRoutes.js';
import { registerOnlinePaymentRoutes } from './features/onlinePayments/onlinePaymentRoutes.js';
import { registerPaymentRoutes } from './features/payments/paymentRoutes.js';
import { registerReportRoutes } from './features/reports/reportRoutes.js';
import { registerSchemeRoutes } from './features/schemes/schemeRoutes.js';
import { registerShopRoutes } from './features/shops/shopRoutes.js';
import { registerStaffRoutes } from './features/staff/staffRoutes.js';
import { registerUserRoutes } from './features/users/userRoutes.js';
import { createRouters } from './routers.js';

const FEATURE_ROUTES = [
  registerAuditRoutes,
  registerAuthRoutes,
  registerBillRoutes,
  registerBroadcastRoutes,
  registerClosingRoutes,
  registerCorrectionRoutes,
  registerCustomerRoutes,
  registerDashboardRoutes,
  registerDeletionRoutes,
  registerDesignRoutes,
  registerEnrolmentRoutes,
  registerExportRoutes,
  registerGoldRateRoutes,
  registerHealthRoutes,
  registerHomeRoutes,
  registerImageRoutes,
  registerImportRoutes,
  registerMembershipRoutes,
  registerNotificationRoutes,
  registerOnlinePaymentRoutes,
  registerPaymentRoutes,
  registerReportRoutes,
  registerSchemeRoutes,
  registerShopRoutes,
  registerStaffRoutes,
  registerUserRoutes,
];

export const createApiRouter = context => {
  const routers = createRouters(context);
  FEATURE_ROUTES.forEach(registerRoutes => registerRoutes(routers, context));
  return routers.publicRouter;
};
