import { createDoctor, createUnit } from '@portal/test-support/directory';
import { createSignedInUser } from '@portal/test-support/users';
import { screen, waitFor } from '@testing-library/react-native';
import { enterText } from '../support/interactions';
import { renderPortal } from '../support/render-portal';
import { server } from '../support/server';

let user;
beforeAll(async () => {
  user = await createSignedInUser(server);
  const unit = await createUnit(server, { name: 'Nephrology' });

  // Both names are on the first page of the unfiltered list.
  await createDoctor(server, { name: 'Abdi Aksoy', unitCode: unit.code, languages: ['it'] });
  await createDoctor(server, { name: 'Abbas Aksoy' });
});

function listDoctorNames() {
  return screen.queryAllByText(/^Dr\. Ab\w+ Aksoy$/).map((name) => name.props.children);
}

test.each(['Nephrology', 'Italian', 'Dr.Abdi'])(
  'the search %s finds that doctor',
  async (search) => {
    await renderPortal({ user, initialUrl: '/directory' });

    await enterText('Name, unit or language', search);

    await waitFor(() => expect(listDoctorNames()).toEqual(['Dr. Abdi Aksoy']));
  },
);
