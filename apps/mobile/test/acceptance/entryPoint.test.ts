import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { PUBLIC_URL, renderRegisteredApp } from '../support/launchApp';

test('the release entry point searches at EXPO_PUBLIC_API_URL', async () => {
  const request = jest.spyOn(axios, 'request').mockRejectedValue(new Error('Network Error'));
  process.env.EXPO_PUBLIC_API_URL = PUBLIC_URL;

  await import('../../index');
  await renderRegisteredApp();

  expect(request).toHaveBeenCalledWith(
    expect.objectContaining({ baseURL: PUBLIC_URL, url: '/hotels' }),
  );
  expect(screen.getByText('Offline — showing saved results')).toBeOnTheScreen();
});
