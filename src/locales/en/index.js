import audit from './audit.json';
import auth from './auth.json';
import bills from './bills.json';
import broadcasts from './broadcasts.json';
import catalogue from './catalogue.json';
import closing from './closing.json';
import common from './common.json';
import customers from './customers.json';
import dashboard from './dashboard.json';
import deletion from './deletion.json';
import dues from './dues.json';
import errors from './errors.json';
import exporting from './exporting.json';
import goldRates from './goldRates.json';
import imports from './imports.json';
import notifications from './notifications.json';
import pay from './pay.json';
import payments from './payments.json';
import reports from './reports.json';
import savings from './savings.json';
import schemes from './schemes.json';
import settings from './settings.json';
import shops from './shops.json';
import staff from './staff.json';
import validation from './validation.json';

export default {
  audit,
  auth,
  bills,
  broadcasts,
  catalogue,
  closing,
  common,
  customers,
  dashboard,
  deletion,
  dues,
  errors,
  exporting,
  goldRates,
  imports,
  notifications,
  pay,
  payments,
  reports,
  savings,
  schemes,
  settings,
  shops,
  staff,
  validation,
};
