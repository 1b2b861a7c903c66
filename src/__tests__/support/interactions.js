import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

const pressByRole = async (role, name, container = screen) => {
  const element = await container.findByRole(role, { name, disabled: false });
  await act(async () => {
    fireEvent.press(element);
  });
};

export const pressButton = name => pressByRole('button', name);

export const pressTab = name => pressByRole('tab', name);

export const pressRadio = name => pressByRole('radio', name);

export const pressDialogButton = async name =>
  pressByRole('button', name, within(await screen.findByTestId('dialog')));

export const fillField = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

export const selectOption = async (fieldLabel, optionLabel) => {
  fireEvent.press(await screen.findByLabelText(fieldLabel));
  const option = await screen.findByLabelText(optionLabel);
  await act(async () => fireEvent.press(option));
};

export const pullToRefresh = async () => {
  const scrollView = await screen.findByTestId(/^(screen-content|paged-list)$/);
  await act(() => scrollView.props.refreshControl.props.onRefresh());
};

/** Waits for the fake API to receive a request on route, and returns the latest one. */
export const waitForRequest = async (fakeApi, route) => {
  await waitFor(() => expect(fakeApi.listRequests(route)).not.toHaveLength(0));
  return fakeApi.listRequests(route).at(-1);
};
