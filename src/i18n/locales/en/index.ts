import account from './account.json';
import accounting from './accounting.json';
import alerts from './alerts.json';
import auth from './auth.json';
import bunkering from './bunkering.json';
import common from './common.json';
import consumption from './consumption.json';
import equipment from './equipment.json';
import errors from './errors.json';
import fleet from './fleet.json';
import maintenance from './maintenance.json';
import map from './map.json';
import notifications from './notifications.json';
import reports from './reports.json';
import settings from './settings.json';
import team from './team.json';
import vessel from './vessel.json';

export const en = {
  account,
  accounting,
  alerts,
  auth,
  bunkering,
  common,
  consumption,
  equipment,
  errors,
  fleet,
  maintenance,
  map,
  notifications,
  reports,
  settings,
  team,
  vessel,
};
