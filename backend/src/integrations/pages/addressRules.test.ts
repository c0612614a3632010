import { describe, expect, it } from 'vitest';
import { isHttpUrl, isPublicAddress } from './addressRules';

describe('isPublicAddress', () => {
  it.each(['93.184.216.34', '2606:2800:220:1::1', '::ffff:93.184.216.34'])('accepts %s', (address) => {
    expect(isPublicAddress(address)).toBe(true);
  });

  it.each([
    ['loopback', ['127.0.0.1', '127.9.9.9', '::1']],
    ['unspecified', ['0.0.0.0', '::']],
    ['private', ['10.0.0.1', '172.16.0.1', '192.168.1.1', '100.64.0.1', 'fd00::1']],
    ['link-local', ['169.254.1.1', 'fe80::1']],
    ['multicast and reserved', ['224.0.0.1', '255.255.255.255', '198.18.0.1', 'ff02::1']],
    ['IPv6-wrapped private', ['::ffff:127.0.0.1', '::7f00:1', '64:ff9b::a00:1', '2002:a00:1::']],
    ['malformed', ['', 'localhost']],
  ])('rejects %s addresses', (_kind, addresses) => {
    expect(addresses.filter(isPublicAddress)).toEqual([]);
  });
});

describe('isHttpUrl', () => {
  it.each([
    'file:///notes.txt',
    'ftp://a.example/',
    'javascript:void(0)',
    'https://name:secret@a.example/',
    'a.example',
  ])('rejects %s', (url) => {
    expect(isHttpUrl(url)).toBe(false);
  });
});
