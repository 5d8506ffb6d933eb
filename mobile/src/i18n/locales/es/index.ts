import app from './app.json'
import auth from './auth.json'
import calendarLinks from './calendarLinks.json'
import chat from './chat.json'
import common from './common.json'
import dates from './dates.json'
import device from './device.json'
import directory from './directory.json'
import errors from './errors.json'
import events from './events.json'
import groups from './groups.json'
import help from './help.json'
import home from './home.json'
import members from './members.json'
import notifications from './notifications.json'
import offline from './offline.json'
import posts from './posts.json'
import profile from './profile.json'
import safety from './safety.json'
import scan from './scan.json'
import schedule from './schedule.json'
import signUps from './signUps.json'

export const es = {
  app,
  auth,
  calendarLinks,
  chat,
  common,
  dates,
  device,
  directory,
  errors,
  events,
  groups,
  help,
  home,
  members,
  notifications,
  offline,
  posts,
  profile,
  safety,
  scan,
  schedule,
  signUps,
}
