export type DomainVerifier = object;

export function createDnsDomainVerifier(): DomainVerifier {
  return {};
}
