package httpapi

var StatusByErrorCode = statusByErrorCode
