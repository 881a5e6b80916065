package httpapi

import (
	"context"
	"time"

	"kilocycle.app/server/internal/auth"
	"kilocycle.app/server/internal/httpapi/apigen"
)

// emailLinkPath is the path of the app's sign-in link, under the public URL and the app's scheme.
const emailLinkPath = "/auth/email"

type authHandlers struct {
	service *auth.Service
}

func (h authHandlers) CreateNonce(ctx context.Context, _ apigen.CreateNonceRequestObject) (apigen.CreateNonceResponseObject, error) {
	nonce, err := h.service.CreateNonce(ctx, GetClientIP(ctx))
	if err != nil {
		return nil, err
	}
	return apigen.CreateNonce200JSONResponse{Nonce: nonce}, nil
}

func (h authHandlers) SignInWithApple(ctx context.Context, request apigen.SignInWithAppleRequestObject) (apigen.SignInWithAppleResponseObject, error) {
	signed, err := h.service.SignInWithApple(ctx, auth.IDTokenCredential{
		IDToken:           request.Body.IDToken,
		Nonce:             request.Body.Nonce,
		AuthorizationCode: getValueOrZero(request.Body.AuthorizationCode),
	})
	if err != nil {
		return nil, err
	}
	return apigen.SignInWithApple200JSONResponse{SessionResultJSONResponse: convertSession(signed)}, nil
}

func (h authHandlers) SignInWithGoogle(ctx context.Context, request apigen.SignInWithGoogleRequestObject) (apigen.SignInWithGoogleResponseObject, error) {
	signed, err := h.service.SignInWithGoogle(ctx, auth.IDTokenCredential{
		IDToken: request.Body.IDToken,
		Nonce:   getValueOrZero(request.Body.Nonce),
	})
	if err != nil {
		return nil, err
	}
	return apigen.SignInWithGoogle200JSONResponse{SessionResultJSONResponse: convertSession(signed)}, nil
}

func (h authHandlers) StartEmailSignIn(ctx context.Context, request apigen.StartEmailSignInRequestObject) (apigen.StartEmailSignInResponseObject, error) {
	receipt, err := h.service.SendEmailLink(ctx, auth.EmailLinkRequest{
		Email:    request.Body.Email,
		ClientIP: GetClientIP(ctx),
		LinkPath: emailLinkPath,
	})
	if err != nil {
		return nil, err
	}
	return apigen.StartEmailSignIn202JSONResponse{RequestID: receipt.RequestID, ExpiresAt: convertTime(receipt.ExpiresAt)}, nil
}

func (h authHandlers) InspectEmailLink(ctx context.Context, request apigen.InspectEmailLinkRequestObject) (apigen.InspectEmailLinkResponseObject, error) {
	email, err := h.service.InspectEmailLink(ctx, request.Body.Token)
	if err != nil {
		return nil, err
	}
	return apigen.InspectEmailLink200JSONResponse{Email: email}, nil
}

func (h authHandlers) VerifyEmailLink(ctx context.Context, request apigen.VerifyEmailLinkRequestObject) (apigen.VerifyEmailLinkResponseObject, error) {
	signed, err := h.service.VerifyEmailLink(ctx, request.Body.Token)
	if err != nil {
		return nil, err
	}
	return apigen.VerifyEmailLink200JSONResponse{SessionResultJSONResponse: convertSession(signed)}, nil
}

func (h authHandlers) RenewSession(ctx context.Context, _ apigen.RenewSessionRequestObject) (apigen.RenewSessionResponseObject, error) {
	signed, err := h.service.RenewSession(ctx, getSession(ctx))
	if err != nil {
		return nil, err
	}
	return apigen.RenewSession200JSONResponse{SessionResultJSONResponse: convertSession(signed)}, nil
}

func (h authHandlers) DeleteSession(ctx context.Context, _ apigen.DeleteSessionRequestObject) (apigen.DeleteSessionResponseObject, error) {
	if err := h.service.RevokeSession(ctx, getSession(ctx)); err != nil {
		return nil, err
	}
	return apigen.DeleteSession204Response{}, nil
}

func (authHandlers) GetAccount(ctx context.Context, _ apigen.GetAccountRequestObject) (apigen.GetAccountResponseObject, error) {
	return apigen.GetAccount200JSONResponse(convertAccount(getSession(ctx))), nil
}

func (h authHandlers) DeleteAccount(ctx context.Context, _ apigen.DeleteAccountRequestObject) (apigen.DeleteAccountResponseObject, error) {
	if err := h.service.DeleteAccount(ctx, getSession(ctx).Account); err != nil {
		return nil, err
	}
	return apigen.DeleteAccount204Response{}, nil
}

func convertSession(signed auth.SignedSession) apigen.SessionResultJSONResponse {
	return apigen.SessionResultJSONResponse{
		SessionToken: signed.Token,
		Account:      convertAccount(signed.Session),
		RenewAfter:   convertTime(signed.RenewAfter),
		ServerTime:   convertTime(time.Now()),
	}
}

func convertAccount(session auth.Session) apigen.Account {
	return apigen.Account{
		UserID:    session.Account.ID.String(),
		Provider:  apigen.AccountProvider(session.Provider),
		Email:     session.Account.Email,
		CreatedAt: convertTime(session.Account.CreatedAt),
	}
}
