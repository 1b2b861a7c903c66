import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useUser } from '../session/sessionHooks';

/**
 * Returns sendIdempotentRequest(sendRequest), which calls sendRequest(headers) with the
 * Idempotency-Key of scope, such as "record:<membershipId>", and returns its result.
 *
 * The key stays in storage until the server confirms that it created payments. A retry from
 * the same mounted component returns those payments. A key from an earlier mount may precede
 * a new instalment, so it is never replayed: if it created payments, the request rejects with
 * IDEMPOTENCY_KEY_REUSED, and the next request gets a new key.
 */
export const useIdempotentRequest = scope => {
  const storageKey = `idempotency:${useUser().id}:${scope}`;
  const createdKeyRef = useRef(null);

  const createKey = async () => {
    createdKeyRef.current = randomUUID();
    await AsyncStorage.setItem(storageKey, createdKeyRef.current);
    return createdKeyRef.current;
  };

  return async sendRequest => {
    const key = (await AsyncStorage.getItem(storageKey)) ?? (await createKey());
    try {
      const result = await sendRequest({
        'Idempotency-Key': key,
        'Idempotency-Replay':
          key === createdKeyRef.current ? 'allow' : 'reject',
      });
      await AsyncStorage.removeItem(storageKey);
      return result;
    } catch (error) {
      // No other error proves that an earlier request with this key has finished.
      if (error.code === 'IDEMPOTENCY_KEY_REUSED') {
        await AsyncStorage.removeItem(storageKey);
      }
      throw error;
    }
  };
};
