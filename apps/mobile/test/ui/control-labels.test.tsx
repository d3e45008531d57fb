import { routes } from '@portal/contract/route-table';
import { createAppointment, createSlot } from '@portal/test-support/appointments';
import { createClinicalItem } from '@portal/test-support/clinical-lists';
import { createAcceptingUnit, startConversation } from '@portal/test-support/conversations';
import { createDoctor } from '@portal/test-support/directory';
import { uploadDocument } from '@portal/test-support/documents';
import { createPendingRelative } from '@portal/test-support/family';
import {
  createHomeCareRequest,
  createHomeCareService,
  createLabTest,
} from '@portal/test-support/home-care';
import { createIndicatorEntry } from '@portal/test-support/indicators';
import { listLabReports, publishLabReport } from '@portal/test-support/lab-results';
import { createArticle, createQuiz, getArticleId } from '@portal/test-support/library';
import { createLinkedPatient } from '@portal/test-support/patients';
import { createPharmacy } from '@portal/test-support/pharmacies';
import { createContact, createSession, createSignedInUser } from '@portal/test-support/users';
import {
  listPlannedFollowUps,
  listVisits,
  publishFollowUp,
  publishVisit,
} from '@portal/test-support/visits';
import { joinWaitlist } from '@portal/test-support/waitlist';
import { isHiddenFromAccessibility, render, screen, waitFor } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';
import { chooseLabTest, enterVisitDetails } from '../support/home-care';
import { enterText, pressButton } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { routeContext } from '../support/route-context';
import { server } from '../support/server';

// Every route file is a case, so a new screen joins the test automatically.
const ROUTE_PATTERNS = routeContext
  .keys()
  .filter((file) => !file.includes('_layout') && !file.startsWith('./+'))
  .map((file) => file.replace(/^\.|\/\([\w,-]+\)|(\/index)?\.tsx$/g, '') || '/');

let user;
let parameters;

async function createHospitalRecordIds() {
  const patient = await createLinkedPatient(server, user);
  const testCodes = [(await createLabTest(server)).code];
  await publishFollowUp(server, await publishVisit(server, patient), { testCodes });
  await publishLabReport(server, patient.patientNumber);

  const [{ id: reportId }] = await listLabReports(user);
  const { values } = await user.api.callRoute(routes.getLabReport, {
    params: { profileId: user.profileId, reportId },
  });
  const { subject } = await createAcceptingUnit(server, {
    ...user,
    patientNumber: patient.patientNumber,
  });
  const { id: conversationId } = await startConversation(user, subject);

  return {
    conversationId,
    reportId,
    valueId: values[0].id,
    visitId: (await listVisits(user))[0].id,
  };
}

beforeAll(async () => {
  user = await createSignedInUser(server);
  const appointment = await createAppointment(server, user, { kind: 'video', startsInMinutes: 5 });
  const slot = await createSlot(server, user);
  const medication = await createClinicalItem(user, 'medication');
  await createHomeCareService(server);

  parameters = {
    ...(await createHospitalRecordIds()),
    appointmentId: appointment.id,
    hospitalId: appointment.hospital.id,
    unitId: appointment.unit.id,
    doctorId: slot.doctorId,
    slotId: slot.id,
    date: slot.startsAt.slice(0, 10),
    city: (await createPharmacy(server)).city,
    articleId: await getArticleId(user, await createArticle(server)),
    quizId: (await createQuiz(server, user)).id,
    documentId: (await uploadDocument(server, user)).id,
    entryId: (await createIndicatorEntry(server, user, { type: 'pulse', value: 72 })).id,
    relativeId: (await createPendingRelative(server, user)).profileId,
    followUpId: (await listPlannedFollowUps(user))[0].id,
    itemId: medication.id,
    medicationId: medication.id,
    waitlistEntryId: (await joinWaitlist(user, await createDoctor(server))).id,
    requestId: (await createHomeCareRequest(server, user)).id,
  };
});

function getTypeParameter(pattern: string) {
  if (pattern.endsWith('/photo')) return 'formUpload';
  if (pattern.endsWith('/tests')) return 'customPackage';

  return pattern.includes('home-care') ? 'nurseVisit' : 'pulse';
}

/** Each screen reads the parameters that it needs from the path or the query string. */
function buildUrl(pattern: string) {
  const values = { ...parameters, type: getTypeParameter(pattern) };
  const queryEntries = Object.entries(values).filter(([name]) => !pattern.includes(`[${name}]`));

  return `${pattern.replace(/\[(\w+)]/g, (_segment, name) => values[name])}?${new URLSearchParams(queryEntries)}`;
}

function getText(node) {
  if (typeof node === 'string') return node;

  return node.props['aria-hidden'] ? '' : node.children.map(getText).join('');
}

function describeControl(control) {
  const { role, accessibilityRole, accessibilityLabel, 'aria-label': ariaLabel } = control.props;
  const nativeRole = control.type === 'TextInput' ? 'textbox' : undefined;

  return {
    role: role ?? accessibilityRole ?? nativeRole,
    label: ariaLabel ?? accessibilityLabel ?? getText(control),
  };
}

function listControls() {
  return screen.container
    .queryAll(({ props }) =>
      Boolean(
        props.onClick ??
        props.onPress ??
        props.onResponderRelease ??
        props.onChangeText ??
        props.onChange,
      ),
    )
    .filter((control) => !isHiddenFromAccessibility(control))
    .map(describeControl);
}

/** Waits until the screen has loaded, and returns its controls that lack a role or a label. */
async function listUnlabelledControls() {
  await waitFor(() => {
    expect(getText(screen.container)).not.toBe('');
    expect(screen.queryAllByRole('progressbar', { name: 'Loading' }).length).toBe(0);
  });
  expect(screen.queryByText(/This could not be loaded|This link does not open a page/)).toBeNull();

  return listControls().filter(({ role, label }) => !role || !label);
}

test('the check reports controls without a role or a spoken label', async () => {
  await render(
    <>
      <Pressable onPress={jest.fn()}>
        <Text>No role</Text>
      </Pressable>
      <Pressable role="button" onPress={jest.fn()}>
        <Text aria-hidden>AB</Text>
      </Pressable>
      <TextInput onChangeText={jest.fn()} />
    </>,
  );

  expect(await listUnlabelledControls()).toEqual([
    { role: undefined, label: 'No role' },
    { role: 'button', label: '' },
    { role: 'textbox', label: '' },
  ]);
});

test.each(ROUTE_PATTERNS)('every control of %s has a role and a label', async (pattern) => {
  await renderPortal({ user, initialUrl: buildUrl(pattern) });

  expect(await listUnlabelledControls()).toEqual([]);
});

test('every control of the home care review has a role and a label', async () => {
  const labTest = await createLabTest(server);
  await renderPortal({ user, initialUrl: '/request-home-care/customPackage/tests' });
  await chooseLabTest(labTest);
  await pressButton('Continue');
  await enterVisitDetails();

  expect(await listUnlabelledControls()).toEqual([]);
});

test('every control of the registration form has a role and a label', async () => {
  await renderPortal();
  await pressButton('Create an account');

  expect(await listUnlabelledControls()).toEqual([]);
});

test('every control of the code form has a role and a label', async () => {
  await renderPortal();
  await enterText('Phone number', createContact().phone);
  await pressButton('Email me a code');
  await screen.findByText('Check your email');

  expect(await listUnlabelledControls()).toEqual([]);
});

test('every control of the first-launch form has a role and a label', async () => {
  await renderPortal({ user: await createSession(server, createContact()) });

  expect(await listUnlabelledControls()).toEqual([]);
});
