package web

import (
	"encoding/json"
	"fmt"
	"net/http"

	"cubby/server/internal/apperror"
)

var errAssociationNotFound = apperror.NotFound("app association")

type jsonObject = map[string]any

// ServeAppleAssociation serves the file that lets iOS open invite links, and no other page, in the app.
func (s *Site) ServeAppleAssociation(w http.ResponseWriter, r *http.Request) error {
	if s.config.AppleTeamID == "" {
		return errAssociationNotFound
	}
	details := jsonObject{
		"appIDs":     []string{s.config.AppleTeamID + "." + s.config.AppID},
		"components": []jsonObject{{"/": "/join/*"}},
	}
	return serveAssociation(w, r, jsonObject{"applinks": jsonObject{"details": []jsonObject{details}}})
}

// ServeAndroidAssociation serves the file that lets Android verify the app's links. The app's manifest names the paths.
func (s *Site) ServeAndroidAssociation(w http.ResponseWriter, r *http.Request) error {
	if len(s.config.AndroidCertFingerprints) == 0 {
		return errAssociationNotFound
	}
	return serveAssociation(w, r, []jsonObject{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": jsonObject{
			"namespace":                "android_app",
			"package_name":             s.config.AppID,
			"sha256_cert_fingerprints": s.config.AndroidCertFingerprints,
		},
	}})
}

func serveAssociation(w http.ResponseWriter, r *http.Request, association any) error {
	content, err := json.Marshal(association)
	if err != nil {
		return fmt.Errorf("encode app association: %w", err)
	}
	w.Header().Set("Content-Type", "application/json")
	serveFile(w, r, "association.json", content)
	return nil
}
