package main

import (
	"fmt"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"saybite/internal/operators"
)

type operatorAction func(command *cobra.Command, repository *operators.Repository, args []string) error

func newOperatorsCommand() *cobra.Command {
	return newCommandGroup("operators", "Manage the accounts that can import on a running server",
		newOperatorSubcommand("list", "List the operators", cobra.NoArgs, listOperators),
		newOperatorSubcommand("add EMAIL", "Add an operator", cobra.ExactArgs(1), addOperator),
		newOperatorSubcommand("set-password EMAIL", "Replace an operator's password", cobra.ExactArgs(1), setOperatorPassword),
		newOperatorSubcommand("remove EMAIL", "Remove an operator", cobra.ExactArgs(1), removeOperator),
	)
}

func newOperatorSubcommand(usage, description string, validateArgs cobra.PositionalArgs, action operatorAction) *cobra.Command {
	return &cobra.Command{Use: usage, Short: description, Args: validateArgs, RunE: func(command *cobra.Command, args []string) error {
		return runWithDatabase(command, func(db *gorm.DB) error {
			return action(command, operators.NewRepository(db), args)
		})
	}}
}

func listOperators(command *cobra.Command, repository *operators.Repository, _ []string) error {
	emails, err := repository.ListEmails(command.Context())
	if err != nil {
		return err
	}
	if len(emails) == 0 {
		fmt.Fprintln(command.OutOrStdout(), "There are no operators. Add one with `saybite operators add EMAIL`.")
	}
	for _, email := range emails {
		fmt.Fprintln(command.OutOrStdout(), email)
	}
	return nil
}

func addOperator(command *cobra.Command, repository *operators.Repository, args []string) error {
	password, err := readNewPassword(command)
	if err != nil {
		return err
	}
	if err := repository.AddOperator(command.Context(), args[0], password); err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "Added operator %s.\n", args[0])
	return nil
}

func setOperatorPassword(command *cobra.Command, repository *operators.Repository, args []string) error {
	password, err := readNewPassword(command)
	if err != nil {
		return err
	}
	if err := repository.SetPassword(command.Context(), args[0], password); err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "Replaced the password of %s, who is now signed out.\n", args[0])
	return nil
}

func removeOperator(command *cobra.Command, repository *operators.Repository, args []string) error {
	if err := repository.RemoveOperator(command.Context(), args[0]); err != nil {
		return err
	}
	fmt.Fprintf(command.OutOrStdout(), "Removed operator %s.\n", args[0])
	return nil
}
