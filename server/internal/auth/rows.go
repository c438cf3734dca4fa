package auth

import "time"

type userRow struct {
	ID         string
	Method     Method
	Identifier string
	CreatedAt  time.Time
}

func (userRow) TableName() string { return "users" }

type sessionRow struct {
	ID        string
	UserID    string
	ExpiresAt time.Time
}

func (sessionRow) TableName() string { return "sessions" }

type challengeRow struct {
	ID            string
	Method        Method
	Identifier    string
	CodeHash      []byte
	LinkTokenHash []byte
	GuessCount    int
	ExpiresAt     time.Time
}

func (challengeRow) TableName() string { return "challenges" }
