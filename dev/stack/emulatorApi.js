// The administrative REST endpoints of the current stack's Auth and Firestore emulators.
import { readFileSync } from 'node:fs';
import { resolveFromRoot } from './paths.js';
import { getCurrentStack, LOOPBACK_HOST } from './stackConfig.js';

/** Sends JSON to the stack's server on `ports[portName]` and returns its JSON response. */
export async function requestJson(portName, method, path, body) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${getCurrentStack().ports[portName]}${path}`, {
    method,
    headers: { authorization: 'Bearer owner', 'content-type': 'application/json', connection: 'close' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    const { status } = response;
    throw Object.assign(new Error(`${method} ${path} returned ${status}: ${await response.text()}`), {
      status,
    });
  }
  return response.json();
}

export function getDatabaseName(projectId) {
  return `projects/${projectId}/databases/(default)`;
}

// The emulator answers 499 when it notifies a listener whose process has exited, and then drops that listener.
async function clearDocuments(projectId, remainingAttempts = 20) {
  try {
    await requestJson('firestore', 'DELETE', `/emulator/v1/${getDatabaseName(projectId)}/documents`);
  } catch (error) {
    if (error.status !== 499 || remainingAttempts === 0) throw error;
    await clearDocuments(projectId, remainingAttempts - 1);
  }
}

export async function clearProject(projectId) {
  await Promise.all([
    clearDocuments(projectId),
    requestJson('auth', 'DELETE', `/emulator/v1/projects/${projectId}/accounts`),
  ]);
}

/** A running emulator reloads an edited firestore.rules for its default project only. */
export async function loadRules(projectId) {
  const content = readFileSync(resolveFromRoot('firestore.rules'), 'utf8');
  await requestJson('firestore', 'PUT', `/emulator/v1/projects/${projectId}:securityRules`, {
    rules: { files: [{ content }] },
  });
}

export function fetchIndexUsage(projectId) {
  const path = `/emulator/v1/projects/${projectId}:indexUsage?database=${getDatabaseName(projectId)}`;
  return requestJson('firestore', 'GET', path);
}
