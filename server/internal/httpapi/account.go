package httpapi

import (
	"context"

	"boothnote.app/server/internal/account"
	"boothnote.app/server/internal/api"
)

// SignUp handles POST /auth/sign-up.
func (h *Handlers) SignUp(ctx context.Context, request api.SignUpRequestObject) (api.SignUpResponseObject, error) {
	credentials := account.Credentials{Email: request.Body.Email, Password: request.Body.Password}
	var languageTag string
	if request.Body.PreferredLanguage != nil {
		languageTag = *request.Body.PreferredLanguage
	}
	session, err := h.Accounts.SignUp(ctx, credentials, languageTag, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return api.SignUp200JSONResponse{SessionOpenedJSONResponse: convertSession(session)}, nil
}

// SignIn handles POST /auth/sign-in.
func (h *Handlers) SignIn(ctx context.Context, request api.SignInRequestObject) (api.SignInResponseObject, error) {
	credentials := account.Credentials{Email: request.Body.Email, Password: request.Body.Password}
	session, err := h.Accounts.SignIn(ctx, credentials, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return api.SignIn200JSONResponse{SessionOpenedJSONResponse: convertSession(session)}, nil
}

// RefreshSession handles POST /auth/refresh.
func (h *Handlers) RefreshSession(ctx context.Context, request api.RefreshSessionRequestObject) (api.RefreshSessionResponseObject, error) {
	session, err := h.Accounts.RefreshSession(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return api.RefreshSession200JSONResponse{SessionOpenedJSONResponse: convertSession(session)}, nil
}

// SignOut handles POST /auth/sign-out.
func (h *Handlers) SignOut(ctx context.Context, request api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	if err := h.Accounts.SignOut(ctx, request.Body.RefreshToken); err != nil {
		return nil, err
	}
	return api.SignOut204Response{}, nil
}

// RequestPasswordReset handles POST /auth/password-reset.
func (h *Handlers) RequestPasswordReset(ctx context.Context, request api.RequestPasswordResetRequestObject) (api.RequestPasswordResetResponseObject, error) {
	if err := h.Accounts.RequestPasswordReset(ctx, request.Body.Email, getClientAddress(ctx)); err != nil {
		return nil, err
	}
	return api.RequestPasswordReset204Response{}, nil
}

// ConfirmPasswordReset handles POST /auth/password-reset/confirm.
func (h *Handlers) ConfirmPasswordReset(ctx context.Context, request api.ConfirmPasswordResetRequestObject) (api.ConfirmPasswordResetResponseObject, error) {
	credentials := account.Credentials{Email: request.Body.Email, Password: request.Body.Password}
	session, err := h.Accounts.ConfirmPasswordReset(ctx, credentials, request.Body.Code, getClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return api.ConfirmPasswordReset200JSONResponse{SessionOpenedJSONResponse: convertSession(session)}, nil
}

// DeleteAccount handles DELETE /account.
func (h *Handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := h.Accounts.DeleteAccount(ctx, getUserID(ctx)); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, nil
}

func convertSession(session account.Session) api.SessionOpenedJSONResponse {
	return api.SessionOpenedJSONResponse{
		AccessToken:  session.AccessToken,
		RefreshToken: session.RefreshToken,
		User:         api.NewUser(session.User),
	}
}
