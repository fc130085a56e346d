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
  if (!response.ok)
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

export function getDatabaseName(projectId) {
  return `projects/${projectId}/databases/(default)`;
}

export async function clearProject(projectId) {
  await Promise.all([
    requestJson('firestore', 'DELETE', `/emulator/v1/${getDatabaseName(projectId)}/documents`),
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
