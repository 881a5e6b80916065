package httpapi

import (
	"fmt"
	"regexp"

	"github.com/gofiber/fiber/v3"

	"kilocycle.app/server/internal/identity"
)

var certificateFingerprintPattern = regexp.MustCompile(`^([0-9A-F]{2}:){31}[0-9A-F]{2}$`)

// LinkConfig identifies the apps that open this server's links, and says where to get them.
type LinkConfig struct {
	Apple                   identity.AppleConfig
	AndroidApplicationID    string   `env:"ANDROID_APPLICATION_ID" envDefault:"app.kilocycle"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
	AppStoreURL             string   `env:"APP_STORE_URL"`
	PlayStoreURL            string   `env:"PLAY_STORE_URL"`
}

// Validate refuses a fingerprint that Android would silently fail to verify.
func (config LinkConfig) Validate() error {
	for _, fingerprint := range config.AndroidCertFingerprints {
		if !certificateFingerprintPattern.MatchString(fingerprint) {
			return fmt.Errorf("ANDROID_CERT_FINGERPRINTS entry %q must be a SHA-256 as 32 uppercase hexadecimal bytes with colons", fingerprint)
		}
	}
	return nil
}

func (config LinkConfig) sendAppleAssociation(c fiber.Ctx) error {
	details := []fiber.Map{}
	if config.Apple.TeamID != "" {
		details = append(details, fiber.Map{
			"appIDs":     []string{config.Apple.TeamID + "." + config.Apple.BundleID},
			"components": []fiber.Map{{"/": "/station/*"}, {"/": "/episode/*"}, {"/": emailLinkPath}},
		})
	}
	return c.JSON(fiber.Map{"applinks": fiber.Map{"details": details}})
}

func (config LinkConfig) sendAndroidAssociation(c fiber.Ctx) error {
	statements := []fiber.Map{}
	if len(config.AndroidCertFingerprints) > 0 {
		statements = append(statements, fiber.Map{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": fiber.Map{
				"namespace":                "android_app",
				"package_name":             config.AndroidApplicationID,
				"sha256_cert_fingerprints": config.AndroidCertFingerprints,
			},
		})
	}
	return c.JSON(statements)
}
