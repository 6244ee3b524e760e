import appraisal from './appraisal';
import auth from './auth';
import common from './common';
import documents from './documents';
import errors from './errors';
import form from './form';
import history from './history';
import home from './home';
import list from './list';
import location from './location';
import navigation from './navigation';
import notifications from './notifications';
import photos from './photos';
import profile from './profile';
import report from './report';
import review from './review';
import schedule from './schedule';
import submit from './submit';
import sync from './sync';
import tracking from './tracking';
import valuation from './valuation';

export const es = {
  appraisal,
  auth,
  common,
  documents,
  errors,
  form,
  history,
  home,
  list,
  location,
  navigation,
  notifications,
  photos,
  profile,
  report,
  review,
  schedule,
  submit,
  sync,
  tracking,
  valuation,
};
