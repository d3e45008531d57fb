import type { LiveEventTopic } from '@portal/contract/live-events';
import type { RouteDefinition } from '@portal/contract/route';
import { routes } from '@portal/contract/route-table';
import type { QueryKey } from '@tanstack/react-query';
import { getQueryInput, getQueryProfileId, isDownloadQuery, isRouteQuery } from './query-keys';

/** The server sends no live event for `quizzes` and `sharing`. */
type ChangeTopic = LiveEventTopic | 'quizzes' | 'sharing';

export interface DataChange {
  topic: ChangeTopic;
  /** Omitted when the change can concern any profile. */
  profileId?: string;
  /** Omitted when the change can concern any record of `topic`. */
  recordId?: string;
}

/** They also depend on a conversation's subject, whose restrictions can hide it. */
const CONVERSATION_ROUTES = [
  routes.getConversation,
  routes.getConversationOptions,
  routes.listConversations,
];

/** The routes whose responses a change can alter. */
const AFFECTED_ROUTES_BY_TOPIC: Record<ChangeTopic, RouteDefinition[]> = {
  account: [
    routes.getAccount,
    routes.getUnitPreferences,
    routes.getNotificationPreferences,
    routes.getMedicationSchedule,
    routes.listSessions,
    routes.listNotifications,
  ],
  appointments: [
    routes.getAppointment,
    routes.listAppointments,
    routes.getWaitlistEntry,
    routes.listWaitlistEntries,
    routes.getVisit,
    routes.listPlannedFollowUps,
    routes.listVisits,
    routes.getSharingSelection,
    routes.findEarliestSlot,
    routes.listAvailableDates,
    routes.listAvailableSlots,
    routes.listDoctorAvailability,
    routes.findLastVisit,
    routes.getHomeSummary,
    routes.listAgenda,
    routes.listTimeline,
  ],
  clinicalItems: [
    ...CONVERSATION_ROUTES,
    routes.getClinicalItem,
    routes.listAllergies,
    routes.listConditions,
    routes.listImmunizations,
    routes.listMedications,
    routes.getEmergencyCard,
    routes.getMedicationSchedule,
    routes.getDoseHistory,
    routes.getHealthOverview,
    routes.listTimeline,
    routes.listAgenda,
  ],
  conversations: [...CONVERSATION_ROUTES, routes.listAgenda],
  documents: [
    routes.getDocument,
    routes.listDocuments,
    routes.getConversation,
    routes.getVisit,
    routes.listVisits,
    routes.getSharingSelection,
    routes.getHomeCareRequest,
    routes.getHealthOverview,
    routes.listAgenda,
    routes.listTimeline,
  ],
  doses: [routes.getMedicationSchedule, routes.getDoseHistory],
  homeCare: [
    routes.getHomeCareRequest,
    routes.listHomeCareRequests,
    routes.getVisit,
    routes.listPlannedFollowUps,
    routes.listVisits,
    routes.getHomeSummary,
    routes.listAgenda,
    routes.listTimeline,
  ],
  indicators: [
    routes.getIndicatorChart,
    routes.listIndicatorEntries,
    routes.listLatestIndicators,
    routes.getHealthOverview,
    routes.getHomeSummary,
  ],
  labResults: [
    routes.getLabReport,
    routes.getLabTrend,
    routes.listLabReports,
    ...CONVERSATION_ROUTES,
    routes.getHealthOverview,
    routes.listAgenda,
    routes.listTimeline,
  ],
  notifications: [
    routes.listConversations,
    routes.countUnreadNotifications,
    routes.listNotifications,
    routes.getHomeSummary,
    routes.listAgenda,
  ],
  profiles: [
    routes.getAccount,
    routes.listProfiles,
    routes.getRelativeDetails,
    routes.getEmergencyCard,
    routes.listAccessGrants,
    routes.listAgenda,
    routes.countUnreadNotifications,
    routes.listNotifications,
  ],
  quizzes: [routes.getArticle, routes.getQuiz, routes.listBadges, routes.listQuizzes],
  sharing: [routes.getSharingSelection],
  visits: [
    ...CONVERSATION_ROUTES,
    routes.getVisit,
    routes.listPlannedFollowUps,
    routes.listDoctorAvailability,
    routes.findLastVisit,
    routes.listVisits,
    routes.getHealthOverview,
    routes.listAgenda,
    routes.listTimeline,
  ],
  waitlist: [
    routes.getWaitlistEntry,
    routes.listWaitlistEntries,
    routes.countUnreadNotifications,
    routes.listNotifications,
    routes.getHomeSummary,
    routes.listAgenda,
  ],
};

/** The route that reads the one record that a `recordId` names. */
const RECORD_ROUTE_BY_TOPIC: Partial<Record<ChangeTopic, RouteDefinition>> = {
  appointments: routes.getAppointment,
  clinicalItems: routes.getClinicalItem,
  conversations: routes.getConversation,
  documents: routes.getDocument,
  homeCare: routes.getHomeCareRequest,
  waitlist: routes.getWaitlistEntry,
};

/** False for a topic that is newer than this app. */
export function isKnownTopic(topic: string): boolean {
  return topic in AFFECTED_ROUTES_BY_TOPIC;
}

export function listQueryTopics(queryKey: QueryKey): ChangeTopic[] {
  const topics = Object.keys(AFFECTED_ROUTES_BY_TOPIC) as ChangeTopic[];

  return topics.filter((topic) =>
    AFFECTED_ROUTES_BY_TOPIC[topic].some((route) => isRouteQuery(queryKey, route)),
  );
}

function isOtherRecordQuery(queryKey: QueryKey, { topic, recordId }: DataChange): boolean {
  const recordRoute = RECORD_ROUTE_BY_TOPIC[topic];
  if (!recordId || !recordRoute || !isRouteQuery(queryKey, recordRoute)) return false;

  return !Object.values(getQueryInput(queryKey).params ?? {}).includes(recordId);
}

export function isAffectedQuery(queryKey: QueryKey, change: DataChange): boolean {
  const profileId = getQueryProfileId(queryKey);

  if (profileId && change.profileId) {
    if (profileId !== change.profileId) return false;
    // A profile's consent and its link to a patient decide all of its data.
    if (change.topic === 'profiles') return !isDownloadQuery(queryKey);
  }
  return listQueryTopics(queryKey).includes(change.topic) && !isOtherRecordQuery(queryKey, change);
}
