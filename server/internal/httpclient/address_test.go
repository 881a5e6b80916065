package httpclient

import (
	"net/netip"
	"testing"
)

func TestIsAddressAllowedByDefault(t *testing.T) {
	expectedByAddress := map[string]bool{
		"8.8.8.8":            true,
		"172.32.0.1":         true,
		"2606:4700::1111":    true,
		"::ffff:8.8.8.8":     true,
		"64:ff9b::808:808":   true,
		"0.0.0.0":            false,
		"10.1.2.3":           false,
		"100.64.0.1":         false,
		"127.0.0.1":          false,
		"169.254.1.1":        false,
		"172.31.255.255":     false,
		"192.168.0.1":        false,
		"224.0.0.1":          false,
		"255.255.255.255":    false,
		"::":                 false,
		"::1":                false,
		"::ffff:127.0.0.1":   false,
		"64:ff9b::a00:1":     false,
		"64:ff9b:1::1":       false,
		"2001::1":            false,
		"2002:7f00:1::1":     false,
		"2001:db8::1%ether0": false,
		"fd00::1":            false,
		"fe80::1%ether0":     false,
		"ff02::1":            false,
	}
	for address, expected := range expectedByAddress {
		if actual := isAddressAllowed(netip.MustParseAddr(address), nil); actual != expected {
			t.Errorf("isAddressAllowed(%s) = %t, expected %t", address, actual, expected)
		}
	}
}

func TestAllowedNetworksAdmitOnlyTheirOwnAddresses(t *testing.T) {
	allowedNetworks := []netip.Prefix{netip.MustParsePrefix("10.1.0.0/16")}

	for address, expected := range map[string]bool{"10.1.2.3": true, "::ffff:10.1.2.3": true, "10.2.0.1": false} {
		if actual := isAddressAllowed(netip.MustParseAddr(address), allowedNetworks); actual != expected {
			t.Errorf("isAddressAllowed(%s) = %t, expected %t", address, actual, expected)
		}
	}
}
