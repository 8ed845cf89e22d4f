import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { api } from './renderApp';

/** Presses the last match, which is the one in an open sheet when the screen has the same label. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => void fireEvent.press(controls.at(-1)));
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = await screen.findByLabelText(label);
    await act(async () => void fireEvent.changeText(field, text));
  }
}

/** Returns the first request of `operationId` that the stand-in API receives. */
export async function waitForRequest(operationId) {
  await waitFor(() => expect(api.listRequests(operationId)).not.toEqual([]));
  return api.listRequests(operationId)[0];
}
