package httpclient

import (
	"net/netip"
	"slices"
)

var (
	// Of IPv6, only this block holds addresses that are routed on the internet.
	globalUnicastIPv6 = netip.MustParsePrefix("2000::/3")
	nat64Network      = netip.MustParsePrefix("64:ff9b::/96")

	// From the IANA special-purpose address registries.
	reservedNetworks = []netip.Prefix{
		netip.MustParsePrefix("0.0.0.0/8"),       // this network
		netip.MustParsePrefix("10.0.0.0/8"),      // private
		netip.MustParsePrefix("100.64.0.0/10"),   // shared address space
		netip.MustParsePrefix("127.0.0.0/8"),     // loopback
		netip.MustParsePrefix("169.254.0.0/16"),  // link-local
		netip.MustParsePrefix("172.16.0.0/12"),   // private
		netip.MustParsePrefix("192.0.0.0/24"),    // protocol assignments
		netip.MustParsePrefix("192.0.2.0/24"),    // documentation
		netip.MustParsePrefix("192.88.99.0/24"),  // 6to4 relays
		netip.MustParsePrefix("192.168.0.0/16"),  // private
		netip.MustParsePrefix("198.18.0.0/15"),   // benchmarking
		netip.MustParsePrefix("198.51.100.0/24"), // documentation
		netip.MustParsePrefix("203.0.113.0/24"),  // documentation
		netip.MustParsePrefix("224.0.0.0/3"),     // multicast, reserved and broadcast
		netip.MustParsePrefix("2001::/23"),       // protocol assignments, including Teredo
		netip.MustParsePrefix("2001:db8::/32"),   // documentation
		netip.MustParsePrefix("2002::/16"),       // 6to4, which can wrap any IPv4 address
		netip.MustParsePrefix("3fff::/20"),       // documentation
	}
)

// isAddressAllowed reports whether address is public or inside one of allowedNetworks.
func isAddressAllowed(address netip.Addr, allowedNetworks []netip.Prefix) bool {
	// Prefix.Contains is false for an address with a zone, and for the IPv6 form of an IPv4 address.
	address = address.WithZone("").Unmap()
	if nat64Network.Contains(address) {
		address, _ = netip.AddrFromSlice(address.AsSlice()[12:])
	}

	if containsAddress(allowedNetworks, address) {
		return true
	}
	isRoutable := address.Is4() || globalUnicastIPv6.Contains(address)
	return isRoutable && !containsAddress(reservedNetworks, address)
}

func containsAddress(networks []netip.Prefix, address netip.Addr) bool {
	return slices.ContainsFunc(networks, func(network netip.Prefix) bool { return network.Contains(address) })
}
